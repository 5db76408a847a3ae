import {
  type AddressSnapshot,
  type CheckedPlaceOrder,
  distanceMetres,
  GUEST_DATA_LIFETIME_MS,
  indianDay,
  PAYMENT_WINDOW_MS,
} from '@chicken-mutton/core';
import { v7 as newId } from 'uuid';
import { completeAddress } from '../accounts/address-details';
import { keyedHash } from '../accounts/tokens';
import { ApiError, invalidInput } from '../api-error';
import { type Context, oncePerContext } from '../context';
import { type Area, findArea } from '../coverage/areas';
import { createBatcher } from '../db/batcher';
import type { KitchenRow, OrderRow, UserRow } from '../db/tables';
import { toKitchen } from '../menu/kitchens';
import { priceOrder } from './price-order';

/** An order that passed every check, and waits for its number. */
export interface Draft {
  order: Omit<OrderRow, 'number' | 'idempotencyHash' | 'requestHash'>;
  kitchen: KitchenRow;
}

function contactOf(
  user: UserRow | undefined,
  input: CheckedPlaceOrder,
): { customerName: string; contactPhone: string } {
  const customerName = user?.name ?? input.guestName;
  const contactPhone = user ? (input.contactPhone ?? user.phone) : input.guestPhone;
  if (!customerName) throw invalidInput('guestName', 'Enter your name.');
  if (!contactPhone)
    throw invalidInput(user ? 'contactPhone' : 'guestPhone', 'Enter a phone number for the rider to call.');
  return { customerName, contactPhone };
}

/** Orders that arrive together share one look at each PIN code. It starts after they all came, so none sees old terms. */
const areaFinderOf = oncePerContext(({ db }) =>
  createBatcher((pincodes: string[]) => {
    const areas = new Map([...new Set(pincodes)].map((pincode) => [pincode, findArea(db, pincode)]));
    return Promise.all(pincodes.map((pincode) => areas.get(pincode)));
  }),
);

async function destinationOf(
  context: Context,
  user: UserRow | undefined,
  { address, addressId }: CheckedPlaceOrder,
): Promise<{ area: Area; address: AddressSnapshot }> {
  const { db, clock } = context;
  if (!address === !addressId) throw invalidInput('address', 'Give either an address or an addressId.');
  let given = address;
  if (addressId) {
    const saved =
      user &&
      (await db
        .selectFrom('addresses')
        .selectAll()
        .where((row) => row.and({ id: addressId, userId: user.id }))
        .executeTakeFirst());
    given = saved && {
      ...saved,
      line2: saved.line2 ?? undefined,
      landmark: saved.landmark ?? undefined,
      isDefault: undefined,
      // The owner may have moved the centre since.
      ...(saved.approximate === 1 && { lat: null, lng: null }),
    };
  }
  if (!given) throw new ApiError('not_found', 'We could not find that address.', { field: 'addressId' });

  const area = await areaFinderOf(context)(given.pincode);
  if (!area?.active) throw new ApiError('not_served', 'Not yet in your area.', { field: 'address.pincode' });
  if (!toKitchen(area.kitchen, clock.now()).takingOrders) {
    throw new ApiError('kitchen_closed', 'The kitchen is closed just now.');
  }
  // A known area always gives a position.
  return { area, address: completeAddress(given, area) as AddressSnapshot };
}

export async function draftOrder(
  context: Context,
  user: UserRow | undefined,
  input: CheckedPlaceOrder,
): Promise<Draft> {
  const { paymentMethod } = input;
  const cash = paymentMethod === 'cod';
  if (!cash && !context.gateway) {
    throw new ApiError('method_unavailable', 'We take cash on delivery only.', { field: 'paymentMethod' });
  }
  const contact = contactOf(user, input);
  const { area, address } = await destinationOf(context, user, input);
  const { lines, bill } = await priceOrder(context, area, input);

  const now = context.clock.now();
  const order: Draft['order'] = {
    id: newId(),
    kitchenId: area.kitchen.id,
    day: indianDay(now),
    version: 1,
    status: 'placed',
    userId: user?.id ?? null,
    byGuest: user ? 0 : 1,
    ...contact,
    address: JSON.stringify(address),
    note: input.note ?? null,
    // Rounded, because it outlives the address.
    tripMetres: Math.round(distanceMetres(area.kitchen, address) / 100) * 100,
    lines: JSON.stringify(lines),
    ...bill,
    paymentMethod,
    paymentStatus: cash ? 'cod_due' : 'pending',
    payBy: cash ? null : now + PAYMENT_WINDOW_MS,
    sentToKitchenAt: cash ? now : null,
    openCashHash: cash ? keyedHash(context, 'cash', user?.id ?? contact.contactPhone) : null,
    blankAt: user ? null : now + GUEST_DATA_LIFETIME_MS,
    riderId: null,
    refundedAt: null,
    prepMinutes: null,
    etaAt: null,
    reason: null,
    endedAt: null,
    createdAt: now,
    updatedAt: now,
  };
  return { order, kitchen: area.kitchen };
}
