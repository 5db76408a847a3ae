import type { CartLine } from '@chicken-mutton/core';
import type { Context } from '../context';
import type { OrderRow } from '../db/tables';
import { currentDishes } from '../menu/dishes';
import { readKitchen, toKitchen } from '../menu/kitchens';
import { callOff, changeOrder } from '../orders/change-order';
import { soldOutMessage } from '../orders/price-order';
import { isAwaitingPayment } from './expiry';

async function whyUncookable(context: Context, order: OrderRow): Promise<string | undefined> {
  const kitchen = await readKitchen(context.db, order.kitchenId);
  if (!toKitchen(kitchen, context.clock.now()).takingOrders) return 'The kitchen has closed.';
  const dishes = await currentDishes(context, kitchen);
  const gone = (JSON.parse(order.lines) as CartLine[])
    .filter(({ dishId }) => !dishes.some(({ id, available }) => id === dishId && available))
    .map(({ name }) => name);
  return gone.length > 0 ? soldOutMessage([...new Set(gone)]) : undefined;
}

/** The kitchen can close, or a dish sell out, while an order waits for its payment. Gives the order as it then stands. */
export async function cancelIfUncookable(context: Context, order: OrderRow): Promise<OrderRow> {
  const reason = isAwaitingPayment(order, context.clock.now()) && (await whyUncookable(context, order));
  if (!reason) return order;
  return changeOrder(context, order.id, (current) =>
    current.paymentStatus === 'pending' ? callOff(current, 'cancelled', 'system', reason) : null,
  );
}
