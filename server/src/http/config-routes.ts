import { PAYMENT_METHODS, SIGN_IN_CHANNELS } from '@chicken-mutton/core';
import { appConfigSchema, okSchema } from '@chicken-mutton/core/contract';
import type { Context } from '../context';
import { readStoredSetting } from '../db/stored-settings';
import type { Edition } from '../edition';
import { packageVersion } from '../package-root';
import type { Api } from './api';
import { STREETS_PATH } from './streets';

async function firstKitchenPhone({ db }: Context): Promise<string | null> {
  const kitchens = db.selectFrom('kitchens').select('phone').where('phone', 'is not', null);
  return (await kitchens.orderBy('id').limit(1).executeTakeFirst())?.phone ?? null;
}

export function addConfigRoutes(api: Api, context: Context, edition: Edition): void {
  const { settings } = context;

  api.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { summary: 'Whether the server can reach its database', response: { 200: okSchema } },
    },
    async () => {
      await readStoredSetting(context.db, 'mode');
      return { ok: true } as const;
    },
  );

  api.get(
    '/config',
    {
      config: { access: 'public' },
      schema: { summary: 'What this server offers', response: { 200: appConfigSchema } },
    },
    async () => ({
      mode: edition.mode,
      version: packageVersion,
      paymentMethods: PAYMENT_METHODS.filter((method) => method === 'cod' || context.gateway),
      signInChannels: SIGN_IN_CHANNELS.filter((channel) => edition.codeSenders[channel]),
      support: {
        phone: settings.SUPPORT_PHONE ?? (await firstKitchenPhone(context)),
        email: settings.SUPPORT_EMAIL ?? null,
      },
      map: {
        tileUrl: settings.MAP_TILE_URL ?? null,
        streetsUrl: settings.MAP_STREETS_FILE ? `/api${STREETS_PATH}` : null,
        attribution: settings.MAP_ATTRIBUTION ?? null,
      },
      demo: edition.demoHints,
    }),
  );
}
