import {
  type AddressSnapshot,
  type CartLine,
  type Order,
  type RiderLocation,
  shownArrival,
} from '@chicken-mutton/core';
import type { Context } from '../context';
import type { KitchenRow, OrderRow, RiderLocationRow, StatusEventRow, UserRow } from '../db/tables';
import { toIso } from '../moments';
import type { Party } from './visibility';

export interface OrderParts {
  kitchen: KitchenRow;
  events: StatusEventRow[];
  rider?: Pick<UserRow, 'name' | 'phone'>;
  location?: RiderLocationRow;
}

/** What each party may know of the customer. Staff keep nothing once their part is over. */
function disclosure(order: OrderRow, party: Party): { contact: boolean; address: boolean; locality: boolean } {
  if (party.role === 'customer') return { contact: true, address: true, locality: true };
  const open = order.endedAt === null;
  const carrying = order.status === 'picked_up' && order.riderId === party.id;
  return { contact: carrying || (party.role === 'kitchen' && open), address: carrying, locality: open };
}

function toRiderLocation({ riderId, orderId, lat, lng, heading, at }: RiderLocationRow): RiderLocation | null {
  return lat === null || lng === null || at === null ? null : { riderId, orderId, lat, lng, heading, at: toIso(at) };
}

export function shownEta({ etaAt }: OrderRow, now: number): string | null {
  return etaAt === null ? null : toIso(shownArrival(etaAt, now));
}

export function toOrder(order: OrderRow, parts: OrderParts, party: Party, now: number): Order {
  const { id, version, status, kitchenId, riderId } = order;
  const { name, lat, lng, address: kitchenAddress, phone, fssai, gstin } = parts.kitchen;
  const sees = disclosure(order, party);
  const address = order.address === null ? null : (JSON.parse(order.address) as AddressSnapshot);
  const customerName = sees.contact ? order.customerName : null;
  const contactPhone = sees.contact ? order.contactPhone : null;
  const followsRider = status === 'picked_up' && (party.role !== 'rider' || party.id === riderId);

  return {
    id,
    number: order.number,
    version,
    status,
    kitchenId,
    riderId,
    paymentMethod: order.paymentMethod,
    paymentStatus: order.paymentStatus,
    prepMinutes: order.prepMinutes,
    subtotalPaise: order.subtotalPaise,
    deliveryFeePaise: order.deliveryFeePaise,
    taxPaise: order.taxPaise,
    totalPaise: order.totalPaise,
    customerName,
    contactPhone,
    userId: party.role === 'customer' ? order.userId : null,
    guestName: order.byGuest ? customerName : null,
    guestPhone: order.byGuest ? contactPhone : null,
    addressSnapshot: sees.address ? address : null,
    locality: sees.locality && address ? `${address.city} ${address.pincode}` : null,
    distanceMetres: order.tripMetres,
    note: sees.contact ? order.note : null,
    kitchen: { id: kitchenId, name, lat, lng, address: kitchenAddress, phone, fssai, gstin },
    rider: parts.rider ? { name: parts.rider.name, phone: followsRider ? parts.rider.phone : null } : null,
    riderLocation: followsRider && parts.location ? toRiderLocation(parts.location) : null,
    lines: JSON.parse(order.lines) as CartLine[],
    payBy: toIso(order.payBy),
    refundedAt: toIso(order.refundedAt),
    etaAt: shownEta(order, now),
    rejectReason: status === 'rejected' ? order.reason : null,
    cancelReason: status === 'cancelled' ? order.reason : null,
    // Events are read after the order, so a later one may have slipped in.
    events: parts.events
      .filter((event) => event.version <= version)
      .map((event) => ({ orderId: id, status: event.status, at: toIso(event.at), actorId: event.actorId })),
    sentToKitchenAt: toIso(order.sentToKitchenAt),
    createdAt: toIso(order.createdAt),
    updatedAt: toIso(order.updatedAt),
  };
}

const distinct = (values: (string | null)[]): string[] => [...new Set(values)].filter((value) => value !== null);

/** The orders as one party may see them, in at most four queries however many there are. */
export async function presentOrders({ db, clock }: Context, orders: OrderRow[], party: Party): Promise<Order[]> {
  if (orders.length === 0) return [];
  const riderIds = distinct(orders.map(({ riderId }) => riderId));
  const onTheRoad = orders.filter(({ status }) => status === 'picked_up').map(({ id }) => id);
  const kitchenIds = distinct(orders.map(({ kitchenId }) => kitchenId));
  const orderIds = orders.map(({ id }) => id);
  const [kitchens, events, riders, locations] = await Promise.all([
    db.selectFrom('kitchens').selectAll().where('id', 'in', kitchenIds).execute(),
    db.selectFrom('statusEvents').selectAll().where('orderId', 'in', orderIds).orderBy('version').execute(),
    riderIds.length ? db.selectFrom('users').select(['id', 'name', 'phone']).where('id', 'in', riderIds).execute() : [],
    onTheRoad.length ? db.selectFrom('riderLocations').selectAll().where('orderId', 'in', onTheRoad).execute() : [],
  ]);

  const eventsByOrder = new Map(orderIds.map((id) => [id, [] as StatusEventRow[]]));
  for (const event of events) eventsByOrder.get(event.orderId)?.push(event);
  return orders.map((order) => {
    const parts = {
      kitchen: kitchens.find(({ id }) => id === order.kitchenId) as KitchenRow,
      events: eventsByOrder.get(order.id) ?? [],
      rider: riders.find(({ id }) => id === order.riderId),
      location: locations.find(({ orderId }) => orderId === order.id),
    };
    return toOrder(order, parts, party, clock.now());
  });
}

export async function presentOrder(context: Context, order: OrderRow, party: Party): Promise<Order> {
  const [presented] = await presentOrders(context, [order], party);
  return presented as Order;
}
