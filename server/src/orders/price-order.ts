import {
  type Bill,
  billFor,
  type CartLine,
  type CheckedPlaceOrder,
  formatRupees,
  isSameLine,
  lineFor,
  MAX_LINE_QTY,
  QTY_OUT_OF_RANGE,
  shortfallPaise,
} from '@chicken-mutton/core';
import { ApiError, invalidInput } from '../api-error';
import type { Context } from '../context';
import type { Area } from '../coverage/areas';
import { currentDishes } from '../menu/dishes';

type WantedLine = CheckedPlaceOrder['lines'][number];

function mergeRepeats(wanted: WantedLine[]): WantedLine[] {
  const merged: WantedLine[] = [];
  for (const line of wanted) {
    const held = merged.find((other) => isSameLine(other, line));
    if (!held) merged.push({ ...line });
    else if ((held.qty += line.qty) > MAX_LINE_QTY) {
      throw invalidInput('lines', QTY_OUT_OF_RANGE);
    }
  }
  return merged;
}

export function soldOutMessage(names: string[]): string {
  return `${names.join(', ')} ${names.length > 1 ? 'are' : 'is'} sold out just now.`;
}

/** Says why these lines cannot be cooked by the area's kitchen. */
async function refuseLines({ db }: Context, { kitchen }: Area, refused: WantedLine[]): Promise<ApiError> {
  const dishIds = [...new Set(refused.map(({ dishId }) => dishId))];
  const dishes = await db.selectFrom('dishes').select(['name', 'kitchenId']).where('id', 'in', dishIds).execute();
  if (dishes.length < dishIds.length) {
    return new ApiError('invalid_input', 'A dish in this order is not on any menu.', { field: 'lines', dishIds });
  }
  if (dishes.some(({ kitchenId }) => kitchenId !== kitchen.id)) {
    return new ApiError('other_kitchen', 'This address is served by another kitchen.', { kitchenId: kitchen.id });
  }
  return new ApiError('sold_out', soldOutMessage(dishes.map(({ name }) => name)), { dishIds });
}

/** Prices an order from the menu as it stands. No figure from the app is used, except as a guard. */
export async function priceOrder(
  context: Context,
  area: Area,
  { lines: asked, expectedTotalPaise }: CheckedPlaceOrder,
): Promise<{ lines: CartLine[]; bill: Bill }> {
  const dishes = await currentDishes(context, area.kitchen);
  const lines: CartLine[] = [];
  const refused: WantedLine[] = [];
  for (const wanted of mergeRepeats(asked)) {
    const dish = dishes.find(({ id }) => id === wanted.dishId);
    const line = dish?.available && lineFor(dish, wanted.portion, wanted.qty);
    if (line) lines.push(line);
    else refused.push(wanted);
  }
  if (refused.length > 0) throw await refuseLines(context, area, refused);

  const bill = billFor(lines, area.deliveryFeePaise);
  const shortfall = shortfallPaise(bill.subtotalPaise, area.minOrderPaise);
  if (shortfall > 0) {
    const message = `Add ${formatRupees(shortfall)} more to reach the ${formatRupees(area.minOrderPaise)} minimum order.`;
    throw new ApiError('below_minimum', message, { field: 'lines' });
  }
  if (expectedTotalPaise !== undefined && expectedTotalPaise !== bill.totalPaise) {
    const message = `The total is now ${formatRupees(bill.totalPaise)} instead of ${formatRupees(expectedTotalPaise)}.`;
    throw new ApiError('price_changed', message, { bill, lines });
  }
  return { lines, bill };
}
