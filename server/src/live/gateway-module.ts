import { pathToFileURL } from 'node:url';
import type { PaymentGateway } from '../payments/gateway';

const NEEDED = ['createPayment', 'confirm', 'refund'] as const;

/** The module's default export is a gateway, or a function that makes one. */
export async function loadGateway(path: string): Promise<PaymentGateway> {
  let gateway: Partial<PaymentGateway> | undefined;
  try {
    const { default: exported } = await import(pathToFileURL(path).href);
    gateway = await (typeof exported === 'function' ? exported() : exported);
  } catch (error) {
    throw new Error(`Setting PAYMENT_GATEWAY: cannot load ${path}. ${String(error)}`, { cause: error });
  }
  const expected = gateway?.readCallback === undefined ? NEEDED : ([...NEEDED, 'readCallback'] as const);
  const missing = expected.filter((method) => typeof gateway?.[method] !== 'function');
  if (missing.length > 0) {
    throw new Error(`Setting PAYMENT_GATEWAY: the default export of ${path} has no function ${missing.join(', ')}.`);
  }
  return gateway as PaymentGateway;
}
