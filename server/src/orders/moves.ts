import {
  type AddressSnapshot,
  arrivalFromKitchen,
  arrivalOnTheRoad,
  formatRupees,
  moveTo,
  type Order,
  STATUS_LABELS,
  type StatusChange,
} from '@chicken-mutton/core';
import type { ErrorCode } from '@chicken-mutton/core/contract';
import type { Caller } from '../accounts/callers';
import { ApiError, invalidInput, notFound } from '../api-error';
import type { Context } from '../context';
import type { OrderRow } from '../db/tables';
import { callOff, changeOrder, type OrderChange } from './change-order';
import { presentOrder } from './order-view';
import { isAnotherRiders, type Party, partyTo, requireRole } from './visibility';

const MINUTE = 60_000;

function pickUp(order: OrderRow, riderId: string, now: number): OrderChange {
  const { id: orderId, tripMetres } = order;
  const door = JSON.parse(order.address as string) as AddressSnapshot;
  const ride = { pickedUpAt: now, tripMetres };
  const etaAt = arrivalOnTheRoad({ ...ride, metresLeft: tripMetres }, now);
  const trip = { orderId, riderId, ...ride, doorLat: door.lat, doorLng: door.lng, publishedEtaAt: etaAt };
  return {
    actorId: riderId,
    set: { status: 'picked_up', riderId, etaAt },
    alongside: (db) => db.insertInto('riderLocations').values(trip).execute(),
  };
}

/** What a move that the status table allows does to the order. */
function effectOf(
  order: OrderRow,
  { status, prepMinutes, reason }: StatusChange,
  actorId: string,
  now: number,
): OrderChange {
  switch (status) {
    case 'accepted':
      if (!prepMinutes) throw invalidInput('prepMinutes', 'Give the preparation time in minutes.');
      return {
        actorId,
        set: { status, prepMinutes, etaAt: arrivalFromKitchen(order.tripMetres, now + prepMinutes * MINUTE) },
      };
    case 'rejected':
      if (!reason) throw invalidInput('reason', 'Give a reason, which the customer will see.');
      return callOff(order, status, actorId, reason);
    case 'cancelled':
      return callOff(order, status, actorId, reason ?? null);
    case 'ready':
      return { actorId, set: { status, etaAt: arrivalFromKitchen(order.tripMetres, now) } };
    case 'picked_up':
      return pickUp(order, actorId, now);
    default:
      return { actorId, set: { status } };
  }
}

/** Carries the order as it stands, so an app whose reply was lost can recognise its own success. */
async function conflict(
  context: Context,
  order: OrderRow,
  party: Party,
  code: ErrorCode,
  message: string,
): Promise<ApiError> {
  return new ApiError(code, message, { order: await presentOrder(context, order, party) });
}

const standsAt = ({ status }: OrderRow): string => `This order is ${STATUS_LABELS[status].toLowerCase()}`;

export async function moveOrder(
  context: Context,
  caller: Caller,
  orderId: string,
  change: StatusChange,
): Promise<Order> {
  const moved = await changeOrder(context, orderId, async (order, now) => {
    const party = partyTo(order, caller);
    if (isAnotherRiders(order, party)) {
      if (change.status !== 'picked_up') throw notFound('order');
      throw await conflict(context, order, party, 'invalid_move', 'Another rider has picked up this order.');
    }
    const move = moveTo(change.status);
    if (move) requireRole(party, move.by);
    if (move?.from !== order.status) {
      const wanted = STATUS_LABELS[change.status].toLowerCase();
      const message =
        order.status === change.status
          ? `${standsAt(order)} already.`
          : `${standsAt(order)}, so it cannot be ${wanted} now.`;
      throw await conflict(context, order, party, 'invalid_move', message);
    }
    if (move.to === 'delivered' && order.paymentStatus === 'cod_due') {
      const message = `Confirm that you collected ${formatRupees(order.totalPaise)} in cash first.`;
      throw await conflict(context, order, party, 'cash_not_collected', message);
    }
    return effectOf(order, change, party.id, now);
  });
  return presentOrder(context, moved, partyTo(moved, caller));
}

export async function confirmCash(context: Context, caller: Caller, orderId: string): Promise<Order> {
  const confirmed = await changeOrder(context, orderId, async (order) => {
    const party = partyTo(order, caller);
    if (isAnotherRiders(order, party)) throw notFound('order');
    requireRole(party, 'rider');
    if (order.paymentStatus !== 'cod_due') {
      throw await conflict(context, order, party, 'invalid_move', 'No cash is due on this order.');
    }
    if (order.status !== 'picked_up') {
      throw await conflict(context, order, party, 'invalid_move', `${standsAt(order)}. Pick it up first.`);
    }
    return { set: { paymentStatus: 'cod_collected' } };
  });
  return presentOrder(context, confirmed, partyTo(confirmed, caller));
}
