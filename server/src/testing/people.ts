import { randomUUID } from 'node:crypto';
import type { Dish, Order, OrderStatus } from '@chicken-mutton/core';
import type { ApiClient, Reply } from './api-client';

/** Anything that can call a demo server's API. */
interface Reachable {
  as(token?: string): ApiClient;
}

export const STAFF = {
  kitchen: '9000000001',
  rider: '9000000002',
  secondRider: '9000000003',
  hyderabadKitchen: '9000000011',
  hyderabadRider: '9000000012',
};

export const PUNE_ADDRESS = { line1: 'Flat 4B', line2: 'Lane 6', landmark: 'Near the clock tower', pincode: '411001' };

/** The reply's body, or an error that shows the refusal. */
export function bodyOf({ status, body }: Reply) {
  if (status >= 300) throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
  return body;
}

export async function signIn(server: Reachable, phoneOrEmail: string, name = 'Asha Rao'): Promise<ApiClient> {
  const contact = phoneOrEmail.includes('@') ? { email: phoneOrEmail } : { phone: phoneOrEmail };
  const { demoCode } = bodyOf(await server.as().post('/auth/otp/request', contact));
  return server.as(bodyOf(await server.as().post('/auth/otp/verify', { ...contact, code: demoCode, name })).token);
}

export async function findDish(server: Reachable, name: string, pincode = '411001'): Promise<Dish> {
  const { kitchenId } = bodyOf(await server.as().get(`/coverage?pincode=${pincode}`));
  const { dishes } = bodyOf(await server.as().get(`/kitchens/${kitchenId}/menu`));
  return dishes.find((dish: Dish) => dish.name === name);
}

let guests = 0;

/** Two full Chicken Seekh Kebabs to 411001 for cash, ₹450 in all, each time from a new guest phone. */
export async function orderRequest(server: Reachable, changes: object = {}) {
  const dish = await findDish(server, 'Chicken Seekh Kebab');
  return {
    lines: [{ dishId: dish.id, portion: 'full', qty: 2 }],
    paymentMethod: 'cod',
    address: PUNE_ADDRESS,
    guestName: 'Imran Shaikh',
    guestPhone: `${9810000000 + guests++}`,
    ...changes,
  };
}

export function sendOrder(customer: ApiClient, request: object, key: string = randomUUID()): Promise<Reply> {
  return customer.post('/orders', request, { 'idempotency-key': key });
}

/** Places `orderRequest` with these changes, as a guest unless an account is given. */
export async function placeOrder(server: Reachable, changes: object = {}, account?: ApiClient) {
  const { order, guestToken } = bodyOf(await sendOrder(account ?? server.as(), await orderRequest(server, changes)));
  return { order: order as Order, customer: account ?? server.as(guestToken) };
}

export async function pay(customer: ApiClient, orderId: string, outcome = 'success'): Promise<Reply> {
  const { providerOrderId } = bodyOf(await customer.post(`/orders/${orderId}/payments`));
  return customer.post(`/orders/${orderId}/payments/confirm`, { providerOrderId, outcome });
}

export function move(staff: ApiClient, orderId: string, status: OrderStatus): Promise<Reply> {
  const extra = { accepted: { prepMinutes: 20 }, rejected: { reason: 'Kitchen too busy' } }[status as string];
  return staff.post(`/orders/${orderId}/status`, { status, ...extra });
}

/** Pune's cook and first rider, signed in. */
export async function puneCrew(server: Reachable) {
  const kitchen = await signIn(server, STAFF.kitchen);
  const rider = await signIn(server, STAFF.rider);
  const steps: OrderStatus[] = ['accepted', 'preparing', 'ready', 'picked_up', 'delivered'];

  /** Makes every move from where the order stands up to `goal`. */
  async function takeTo(orderId: string, goal: OrderStatus): Promise<Order> {
    let order: Order = bodyOf(await kitchen.get(`/orders/${orderId}`));
    for (const status of steps.slice(steps.indexOf(order.status) + 1, steps.indexOf(goal) + 1)) {
      if (status === 'delivered' && order.paymentStatus === 'cod_due')
        await rider.post(`/orders/${orderId}/cash-collected`);
      order = bodyOf(await move(steps.indexOf(status) < 3 ? kitchen : rider, orderId, status));
    }
    return order;
  }
  return { kitchen, rider, takeTo };
}
