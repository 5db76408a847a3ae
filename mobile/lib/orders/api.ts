import { moveTo, type Order, type OrderPage, type StatusChange } from '@chicken-mutton/core';
import { api } from '@/lib/api/client';
import { DeviceProblem, refusalOf } from '@/lib/api/errors';
import { orderToken } from '@/store/guest-orders';
import { accountToken, useAccount } from '@/store/session';

// The id can come from a link.
const pathOf = (orderId: string): string => `/orders/${encodeURIComponent(orderId)}`;

/** The id that the server records for whoever holds this token. */
function actorOf(token: string | null): string {
  const { account } = useAccount.getState();
  return account?.token === token ? account.user.id : 'guest';
}

/** A repeat of a request whose reply was lost is refused, with the order. If the order shows our work, it succeeded. */
async function acceptingRepeat(request: Promise<Order>, isOurWork: (order: Order) => boolean): Promise<Order> {
  try {
    return await request;
  } catch (error) {
    const order = refusalOf(error, 'invalid_move')?.order;
    if (order && isOurWork(order)) return order;
    throw error;
  }
}

export async function fetchOrder(orderId: string): Promise<Order> {
  const token = orderToken(orderId);
  const order = await api.get<Order>(pathOf(orderId), { token });
  // The device was wiped meanwhile, and whichever query asked would store the reply.
  if (orderToken(orderId) !== token) throw new DeviceProblem('This order is no longer on this device.');
  return order;
}

export function fetchOrderPage(cursor?: string): Promise<OrderPage> {
  return api.get<OrderPage>('/orders', { params: { cursor } });
}

/** Any move, cancelling included. Safe to send again. */
export function moveOrder(orderId: string, change: StatusChange): Promise<Order> {
  // Staff may be signed in on the device that placed the order as a guest.
  const by = moveTo(change.status)?.by;
  const token = by === 'customer' ? orderToken(orderId) : accountToken();
  // A delivery can blank the order, and with it the actors on its events.
  const moverOf = ({ riderId, events }: Order): unknown => (by === 'rider' ? riderId : events.at(-1)?.actorId);
  return acceptingRepeat(
    api.post<Order>(`${pathOf(orderId)}/status`, change, { token }),
    (order) => order.status === change.status && moverOf(order) === actorOf(token),
  );
}

/** Safe to send again. */
export function confirmCashCollected(orderId: string): Promise<Order> {
  return acceptingRepeat(
    api.post<Order>(`${pathOf(orderId)}/cash-collected`),
    ({ paymentStatus, riderId }) => paymentStatus === 'cod_collected' && riderId === actorOf(accountToken()),
  );
}

/** In the demo, has the server play the kitchen and the rider for this order. */
export async function playDemoOrder(orderId: string): Promise<void> {
  await api.post(`/demo${pathOf(orderId)}/play`, {}, { token: orderToken(orderId) });
}
