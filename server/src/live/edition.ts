import type { Edition } from '../edition';
import type { Settings } from '../settings';
import { emailSender } from './email-sender';
import { encryptionOf } from './encryption';
import { loadGateway } from './gateway-module';
import { isLoopback } from './loopback';
import { smsSender } from './sms-sender';

export function refuseCleartextTiles({ MAP_TILE_URL }: Settings): void {
  if (MAP_TILE_URL?.startsWith('http:')) {
    throw new Error(
      'Setting MAP_TILE_URL: use https://, because the tiles that a map asks for show where someone lives.',
    );
  }
}

/** Throws, naming the setting, rather than give a server that is unsafe or half set up. */
export async function liveEdition(settings: Settings): Promise<Edition> {
  const { HOST, TRUSTED_PROXY, SMS_URL, SMTP_URL, PAYMENT_GATEWAY } = settings;
  const encryption = encryptionOf(settings);
  refuseCleartextTiles(settings);
  const onlyLocalProxy = !encryption.certificate && TRUSTED_PROXY?.every(isLoopback);
  return {
    mode: 'live',
    host: HOST ?? (onlyLocalProxy ? '127.0.0.1' : '0.0.0.0'),
    encryption,
    codeSenders: {
      phone: SMS_URL ? smsSender(SMS_URL, settings) : undefined,
      email: SMTP_URL ? emailSender(SMTP_URL, settings) : undefined,
    },
    gateway: PAYMENT_GATEWAY ? await loadGateway(PAYMENT_GATEWAY) : null,
  };
}
