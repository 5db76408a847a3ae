import { TIMELINE, type Order, type OrderStatus, type Point, type SignedIn } from '@chicken-mutton/core';
import type { TestServer } from './server';

let guests = 0;

/** Call once at the top of a test file: Pune's cook and rider, with no open order at the start of each test. */
export function shiftForTests(server: TestServer) {
  const staff = {} as { cook: SignedIn; rider: SignedIn };
  const read = async (id: string) => (await server.as(staff.cook.token).get<Order>(`/orders/${id}`)).data;

  /** Makes every move from where the order stands up to `goal`. */
  async function takeTo(id: string, goal: (typeof TIMELINE)[number]) {
    const steps: readonly OrderStatus[] = TIMELINE;
    let order = await read(id);
    for (const status of steps.slice(steps.indexOf(order.status) + 1, steps.indexOf(goal) + 1)) {
      const api = server.as((status === 'picked_up' || status === 'delivered' ? staff.rider : staff.cook).token);
      if (status === 'delivered' && order.paymentStatus === 'cod_due') await api.post(`/orders/${id}/cash-collected`);
      order = (await api.post<Order>(`/orders/${id}/status`, { status, prepMinutes: 20 })).data;
    }
    return order;
  }

  /** A guest's cash order of ₹450. */
  async function guestOrderAt(status: (typeof TIMELINE)[number], pin: Point | null = { lat: 18.53, lng: 73.87 }) {
    const dish = (await server.menu()).dishes.find(({ name }) => name === 'Chicken Seekh Kebab');
    const request = {
      lines: [{ dishId: dish?.id, portion: 'full', qty: 2 }],
      paymentMethod: 'cod',
      address: { line1: 'Flat 4B', pincode: '411001', ...pin },
      guestName: 'Imran Shaikh',
      guestPhone: `${9820000000 + guests++}`,
    };
    const { data } = await server.as().post('/orders', request, { headers: { 'Idempotency-Key': request.guestPhone } });
    return { order: await takeTo(data.order.id, status), guestToken: data.guestToken as string };
  }

  const orderAt = async (status: (typeof TIMELINE)[number]) => (await guestOrderAt(status)).order;

  beforeEach(async () => {
    staff.cook = await server.signIn('9000000001');
    staff.rider = await server.signIn('9000000002');
    const { orders } = (await server.as(staff.cook.token).get('/kitchen/orders')).data;
    for (const { id } of orders) await takeTo(id, 'delivered');
  });

  return { staff, read, takeTo, orderAt, guestOrderAt };
}
