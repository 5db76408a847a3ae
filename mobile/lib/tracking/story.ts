import {
  FIX_STALE_AFTER_MS,
  formatRupees,
  shownArrival,
  TIMELINE,
  wasCalledOff,
  type Order,
  type OrderStatus,
} from '@chicken-mutton/core';

export interface Story {
  title: string;
  detail: string;
}

export interface Step {
  status: OrderStatus;
  /** Missing for a step still to come, and for one whose event was missed and has not been fetched yet. */
  at: string | undefined;
  state: 'done' | 'current' | 'to-come';
}

export const awaitsPayment = ({ paymentStatus }: Order): boolean => paymentStatus === 'pending';

export function timeOf({ events }: Order, status: OrderStatus): string | undefined {
  return events.find((event) => event.status === status)?.at;
}

/** Where the order stands, in words that the screen, the card on Home and notifications share. */
export function storyOf(order: Order): Story {
  if (awaitsPayment(order)) return { title: 'Waiting for payment', detail: 'This order is not confirmed yet.' };
  const stories: Record<OrderStatus, Story> = {
    placed: { title: 'Order placed', detail: 'Waiting for the kitchen to accept it.' },
    accepted: { title: 'Order accepted', detail: 'The kitchen will start on it shortly.' },
    preparing: { title: 'Being cooked', detail: 'Made fresh for you.' },
    ready: { title: 'Packed and ready', detail: 'A rider will pick it up next.' },
    picked_up: { title: 'On its way', detail: `${order.rider?.name ?? 'Your rider'} is bringing your food.` },
    delivered: { title: 'Delivered', detail: 'Enjoy your meal.' },
    rejected: { title: 'Order rejected', detail: 'Sorry, the kitchen could not take this order.' },
    cancelled: { title: 'Order cancelled', detail: 'This order will not be delivered.' },
  };
  return stories[order.status];
}

/** What became of the money for an order that was called off. */
export function refundOf({ paymentStatus, paymentMethod, refundedAt, totalPaise }: Order): Story {
  const total = formatRupees(totalPaise);
  if (paymentStatus !== 'refunded') return { title: 'You were not charged', detail: 'There is nothing to pay.' };
  if (paymentMethod === 'cod')
    return { title: `${total} is owed to you`, detail: 'The kitchen will return your cash.' };
  return refundedAt
    ? {
        title: `${total} refunded`,
        detail: 'It has gone back the way you paid. Your bank may take a few days to show it.',
      }
    : { title: `Refund of ${total} on its way`, detail: 'It goes back the way you paid. You need do nothing.' };
}

/** The arrival time and the whole minutes until then. Null before the kitchen accepts and after the end. */
export function arrivalOf({ etaAt }: Order, now: number): { at: number; minutes: number } | null {
  if (etaAt === null) return null;
  const at = shownArrival(Date.parse(etaAt), now);
  return { at, minutes: Math.round((at - now) / 60_000) };
}

/** A rider who has sent nothing yet is counted from the pick-up. */
export function isFixStale(order: Order, now: number): boolean {
  const lastHeard = order.riderLocation?.at ?? timeOf(order, 'picked_up') ?? order.updatedAt;
  return now - Date.parse(lastHeard) > FIX_STALE_AFTER_MS;
}

/** All six steps, or for an order that was called off, those it reached and then its ending. */
export function stepsOf(order: Order): Step[] {
  const statuses: OrderStatus[] = wasCalledOff(order.status)
    ? [...TIMELINE.filter((status) => timeOf(order, status)), order.status]
    : [...TIMELINE];
  const reached = statuses.indexOf(order.status);
  return statuses.map((status, index) => ({
    status,
    at: timeOf(order, status),
    state: index < reached ? 'done' : index === reached ? 'current' : 'to-come',
  }));
}
