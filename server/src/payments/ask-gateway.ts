import { ApiError } from '../api-error';
import type { Context } from '../context';
import type { PaymentGateway } from './gateway';

export const GATEWAY_TIMEOUT_MS = 15_000;

/** The gateway is the owner's code calling someone else's server: it may throw anything, or never answer. */
export async function askGateway<Answer>(
  { gateway, log }: Context,
  ask: (gateway: PaymentGateway) => Promise<Answer>,
): Promise<Answer> {
  if (!gateway) throw new ApiError('method_unavailable', 'Online payment is not available.');
  let timer: NodeJS.Timeout | undefined;
  const silence = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('The payment gateway did not answer.')), GATEWAY_TIMEOUT_MS);
  });
  try {
    return await Promise.race([ask(gateway), silence]);
  } catch (err) {
    if (err instanceof ApiError) throw err;
    log.error({ err }, 'payment gateway failed');
    throw new ApiError('gateway_failed', 'We could not reach the payment service. Please try again.');
  } finally {
    clearTimeout(timer);
  }
}
