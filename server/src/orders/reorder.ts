import { type CartLine, matchLines, type Reorder } from '@chicken-mutton/core';
import type { Caller } from '../accounts/callers';
import type { Context } from '../context';
import { findArea } from '../coverage/areas';
import { currentDishes } from '../menu/dishes';
import { readKitchen } from '../menu/kitchens';
import { readOwnOrder } from './visibility';

/** An old order's lines on today's menu: that of the kitchen which serves `pincode`, or else the order's own. */
export async function reorder(context: Context, caller: Caller, orderId: string, pincode?: string): Promise<Reorder> {
  const order = await readOwnOrder(context.db, caller, orderId);
  const area = pincode ? await findArea(context.db, pincode) : undefined;
  const kitchen = area?.active ? area.kitchen : await readKitchen(context.db, order.kitchenId);
  const lines = JSON.parse(order.lines) as CartLine[];
  return { kitchenId: kitchen.id, ...matchLines(lines, await currentDishes(context, kitchen)) };
}
