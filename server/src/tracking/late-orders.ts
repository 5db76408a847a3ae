import { arrivalFromKitchen, ETA_REPUBLISH_MS, type OrderStatus } from '@chicken-mutton/core';
import { type Context, oncePerContext } from '../context';
import type { OrderRow } from '../db/tables';
import { changeOrder } from '../orders/change-order';

const IN_THE_KITCHEN: OrderStatus[] = ['accepted', 'preparing', 'ready'];
const LOOK_EVERY_MS = 15_000;

const lastLookOf = oncePerContext(() => ({ at: 0 }));

/** The soonest arrival if the food were ready now, when that is notably later than what the customer was told. */
function laterArrival(
  { status, etaAt, tripMetres }: Pick<OrderRow, 'status' | 'etaAt' | 'tripMetres'>,
  now: number,
): number | null {
  const soonest = arrivalFromKitchen(tripMetres, now);
  return IN_THE_KITCHEN.includes(status) && etaAt !== null && soonest - etaAt >= ETA_REPUBLISH_MS ? soonest : null;
}

/** Moves the arrival time of orders whose cooking has overrun, or that still wait for a rider. */
export async function postponeLateOrders(context: Context): Promise<void> {
  const now = context.clock.now();
  const lastLook = lastLookOf(context);
  if (Math.abs(now - lastLook.at) < LOOK_EVERY_MS) return;
  lastLook.at = now;

  const cooking = await context.db
    .selectFrom('orders')
    .select(['id', 'status', 'etaAt', 'tripMetres'])
    .where('endedAt', 'is', null)
    .where('status', 'in', IN_THE_KITCHEN)
    .execute();
  for (const { id } of cooking.filter((order) => laterArrival(order, now))) {
    await changeOrder(context, id, (order) => {
      const etaAt = laterArrival(order, now);
      return etaAt ? { set: { etaAt } } : null;
    });
  }
}
