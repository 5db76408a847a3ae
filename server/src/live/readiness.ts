import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { type Context, openContext } from '../context';
import { sqlitePath } from '../db/connection';
import { refuseOtherMode } from '../db/mode';
import { readStreets } from '../http/streets';
import { WEB_APP_MISSING } from '../http/web-app';
import { createLog } from '../log';
import { currentDishes } from '../menu/dishes';
import { listKitchens, toKitchen } from '../menu/kitchens';
import type { Settings } from '../settings';
import { refuseCleartextTiles } from './edition';
import { emailSender, trySmtpLogin } from './email-sender';
import { certificateExpiry, encryptionOf } from './encryption';
import { loadGateway } from './gateway-module';
import { smsSender } from './sms-sender';

const RENEWAL_NOTICE_MS = 7 * 24 * 60 * 60_000;

export interface Readiness {
  /** Each stands between this install and a real order. */
  problems: string[];
  /** Orders work, but the owner should know. */
  notes: string[];
}

function checkEncryption(settings: Settings, { problems, notes }: Readiness): void {
  const { certificate } = encryptionOf(settings);
  if (!certificate) return;
  const msLeft = certificateExpiry(certificate) - Date.now();
  if (msLeft <= 0) problems.push('The certificate in TLS_CERT_FILE has expired. Renew it.');
  else if (msLeft < RENEWAL_NOTICE_MS) notes.push('The certificate in TLS_CERT_FILE expires within a week.');
}

async function checkSenders(settings: Settings, { notes }: Readiness): Promise<void> {
  const { SMTP_URL, SMS_URL } = settings;
  if (!SMTP_URL && !SMS_URL) {
    notes.push('With neither SMS_URL nor SMTP_URL, customers order as guests and staff sign in with "staff code".');
  }
  if (!SMTP_URL) return;
  emailSender(SMTP_URL, settings);
  await trySmtpLogin(SMTP_URL, settings);
}

async function checkKitchens(context: Context, { problems, notes }: Readiness): Promise<void> {
  const { db, clock, settings } = context;
  const kitchens = await listKitchens(db);
  const areas = await db.selectFrom('serviceAreas').select('kitchenId').distinct().where('active', '=', 1).execute();
  const staff = await db
    .selectFrom('users')
    .select(['kitchenId', 'role'])
    .where('kitchenId', 'is not', null)
    .where('deletionRequestedAt', 'is', null)
    .execute();

  if (kitchens.length === 0) problems.push('There is no kitchen. Run "import kitchens".');
  if (areas.length === 0) problems.push('No PIN code is served. Run "import areas".');
  if (!settings.SUPPORT_PHONE && !settings.SUPPORT_EMAIL && !kitchens.some(({ phone }) => phone)) {
    notes.push('Help shows no contact. Set SUPPORT_PHONE, or give a kitchen a phone.');
  }

  for (const kitchen of kitchens) {
    const { id, name } = kitchen;
    if (areas.length > 0 && !areas.some(({ kitchenId }) => kitchenId === id)) {
      notes.push(`${name} serves no active PIN code, so it gets no orders.`);
      continue;
    }
    const dishes = await currentDishes(context, kitchen);
    if (dishes.length === 0) problems.push(`${name} has no menu. Run "import menu".`);
    else if (!dishes.some(({ available }) => available)) problems.push(`Every dish of ${name} is sold out.`);
    for (const role of ['kitchen', 'rider']) {
      if (staff.some((member) => member.kitchenId === id && member.role === role)) continue;
      problems.push(`${name} has nobody with the role "${role}". Run "staff add".`);
    }
    const { open, takingOrders } = toKitchen(kitchen, clock.now());
    if (!open) problems.push(`${name} is switched to closed. Open it in the kitchen console.`);
    else if (!takingOrders) notes.push(`${name} is outside its opening hours just now.`);
    if (!kitchen.fssai) notes.push(`${name} has no FSSAI number to show on its bills.`);
  }
}

async function checkDatabase(settings: Settings, readiness: Readiness): Promise<void> {
  if (!settings.DATABASE_URL && !existsSync(sqlitePath(settings.DATA_DIR))) {
    throw new Error(`There is no database in ${resolve(settings.DATA_DIR)}. Begin with "import kitchens".`);
  }
  const context = await openContext(settings, createLog('silent')).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The database cannot be opened: ${error.message || error.code}`);
  });
  try {
    await refuseOtherMode(context.db, 'live');
    await checkKitchens(context, readiness);
  } finally {
    await context.db.destroy();
  }
}

/** Tries all that `serve` would, and goes on past a failure so that one run names every problem. */
export async function checkReadiness(settings: Settings, webRoot: string): Promise<Readiness> {
  const { SMS_URL, PAYMENT_GATEWAY, MAP_STREETS_FILE } = settings;
  const readiness: Readiness = { problems: [], notes: [] };
  const steps = [
    () => checkEncryption(settings, readiness),
    () => checkDatabase(settings, readiness),
    () => checkSenders(settings, readiness),
    () => SMS_URL && smsSender(SMS_URL, settings),
    () => PAYMENT_GATEWAY && loadGateway(PAYMENT_GATEWAY),
    () => MAP_STREETS_FILE && readStreets(MAP_STREETS_FILE),
    () => refuseCleartextTiles(settings),
  ];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      readiness.problems.push((error as Error).message);
    }
  }
  if (!existsSync(join(webRoot, 'index.html'))) readiness.problems.push(WEB_APP_MISSING);
  if (!PAYMENT_GATEWAY) readiness.notes.push('Without PAYMENT_GATEWAY, the only way to pay is cash on delivery.');
  return readiness;
}
