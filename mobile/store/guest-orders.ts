import { createDeviceStore } from './device-store';
import { accountToken, useSession } from './session';

/** The guest token of each order placed from this device without an account, oldest first. */
export const useGuestOrders = createDeviceStore<{ tokens: Record<string, string> }>(
  'guest-orders',
  { tokens: {} },
  { secure: true },
);

export function rememberGuestOrder(orderId: string, token: string): Promise<void> {
  return useGuestOrders.save(({ tokens }) => ({ tokens: { ...tokens, [orderId]: token } }));
}

export function forgetGuestOrder(orderId: string): Promise<void> {
  return useGuestOrders.save(({ tokens }) => ({
    tokens: Object.fromEntries(Object.entries(tokens).filter(([id]) => id !== orderId)),
  }));
}

// The id can come from a link, so it must not find inherited properties such as "constructor".
function guestToken(tokens: Record<string, string>, orderId: string): string | undefined {
  return Object.hasOwn(tokens, orderId) ? tokens[orderId] : undefined;
}

export function holdsGuestOrder(orderId: string): boolean {
  return guestToken(useGuestOrders.getState().tokens, orderId) !== undefined;
}

/** The token that opens an order: its guest token if this device holds one, or else the account's. */
export function orderToken(orderId: string): string | null {
  return guestToken(useGuestOrders.getState().tokens, orderId) ?? accountToken();
}

export function useOrderToken(orderId: string): string | null {
  const { token } = useSession();
  return useGuestOrders(({ tokens }) => guestToken(tokens, orderId)) ?? token;
}
