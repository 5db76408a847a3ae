import { hasEnded, type Order, type RiderLocation, type StatusMessage } from '@chicken-mutton/core';

export type RiderMessage = Omit<RiderLocation, 'riderId'>;

function laterFix(known: RiderLocation | null, incoming: RiderLocation | null): RiderLocation | null {
  if (!known || !incoming) return known ?? incoming;
  return Date.parse(incoming.at) > Date.parse(known.at) ? incoming : known;
}

/** The newer of two copies of an order. Positions change without the version, so they are compared by their time. */
export function newerOrder(known: Order | undefined, incoming: Order): Order {
  if (!known) return incoming;
  const order = incoming.version >= known.version ? incoming : known;
  const riderLocation = hasEnded(order.status) ? null : laterFix(known.riderLocation, incoming.riderLocation);
  return riderLocation === order.riderLocation ? order : { ...order, riderLocation };
}

/** The order as a status event leaves it. What the event does not carry, such as the rider's name, needs a fetch. */
export function withStatus(order: Order, { status, paymentStatus, etaAt, version, at }: StatusMessage): Order {
  if (version <= order.version) return order;
  // After missed events, this one may be a later change to the same status, so its time is not the step's.
  const isTheStep = status !== order.status && version === order.version + 1;
  const events = isTheStep ? [...order.events, { orderId: order.id, status, at, actorId: null }] : order.events;
  return newerOrder(order, { ...order, status, paymentStatus, etaAt, version, events, updatedAt: at });
}

export function withRiderFix(order: Order, fix: RiderMessage): Order {
  return newerOrder(order, { ...order, riderLocation: { ...fix, riderId: order.riderId ?? '' } });
}
