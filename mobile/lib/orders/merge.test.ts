import { newerOrder, withRiderFix, withStatus } from './merge';

const at = (second) => new Date(Date.UTC(2027, 0, 8, 13, 30, second)).toISOString();
const fix = (second) => ({ orderId: 'o', riderId: 'r', lat: second, lng: 0, heading: null, at: at(second) });
const STATUSES = ['placed', 'accepted', 'preparing', 'ready', 'picked_up', 'delivered'];

function copy(version, riderLocation = null): any {
  const events = STATUSES.slice(0, version).map((status, index) => ({ status, at: at(index + 1) }));
  return { id: 'o', riderId: 'r', version, status: STATUSES[version - 1], events, riderLocation };
}
const event = (version): any => ({ orderId: 'o', version, status: STATUSES[version - 1], at: at(version) });

function orderings(items) {
  if (items.length < 2) return [items];
  return items.flatMap((item) => orderings(items.filter((other) => other !== item)).map((rest) => [item, ...rest]));
}

test('replies, events and fixes give the same order however they are shuffled, and never rewind it', () => {
  const arrivals = [
    (order) => newerOrder(order, copy(2)),
    (order) => newerOrder(order, copy(5, fix(10))),
    (order) => withStatus(order, event(3)),
    (order) => withStatus(order, event(5)),
    (order) => withRiderFix(order, fix(20)),
    (order) => withRiderFix(order, fix(15)),
  ];
  for (const ordering of orderings(arrivals)) {
    let order = copy(1);
    for (const arrive of ordering) {
      const next = arrive(order);
      expect(next.version).toBeGreaterThanOrEqual(order.version);
      expect(next.riderLocation?.lat ?? 0).toBeGreaterThanOrEqual(order.riderLocation?.lat ?? 0);
      order = next;
    }
    expect(order).toEqual(copy(5, fix(20)));
  }
});

test('an order that has ended keeps no position, even from a late fix', () => {
  const delivered = withStatus(copy(5, fix(10)), event(6));
  expect(delivered.riderLocation).toBeNull();
  expect(withRiderFix(delivered, fix(30)).riderLocation).toBeNull();
});

test('an event dates a step only when none was missed before it', () => {
  expect(withStatus(copy(1), event(2)).events.at(-1)).toMatchObject({ status: 'accepted', at: at(2) });
  expect(withStatus(copy(1), event(4))).toMatchObject({ status: 'ready', events: copy(1).events });
});
