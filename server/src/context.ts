import { randomBytes } from 'node:crypto';
import { openDatabase } from './db/connection';
import { settleStoredSetting } from './db/stored-settings';
import type { Database } from './db/tables';
import type { Logger } from './log';
import type { PaymentGateway } from './payments/gateway';
import type { Settings } from './settings';
import type { Announcement } from './tracking/announcements';
import { leaveNotice } from './tracking/notices';

export interface Clock {
  now(): number;
}

/** What domain logic works with, whether a route or a command called it. */
export interface Context {
  db: Database;
  settings: Settings;
  clock: Clock;
  log: Logger;
  /** Keys the hashes of sign-in codes and of other short, guessable values. */
  secret: string;
  gateway: PaymentGateway | null;
  /** Tells connected apps. Call it only after the change has committed. */
  announce(announcement: Announcement): Promise<void>;
}

/** A context for a command: its announcements wait in the database for a running server to send. */
export async function openContext(settings: Settings, log: Logger, clock: Clock = Date): Promise<Context> {
  const db = await openDatabase(settings, log);
  const secret = settings.SECRET ?? (await settleStoredSetting(db, 'secret', randomBytes(32).toString('base64url')));
  return { db, settings, clock, log, secret, gateway: null, announce: (announcement) => leaveNotice(db, announcement) };
}

/** A cache or queue that is made on first use, once for each context. */
export function oncePerContext<Value>(create: (context: Context) => Value): (context: Context) => Value {
  const made = new WeakMap<Context, Value>();
  return (context) => {
    if (!made.has(context)) made.set(context, create(context));
    return made.get(context) as Value;
  };
}
