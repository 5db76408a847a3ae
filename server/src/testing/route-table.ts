import type { OrderStatus } from '@chicken-mutton/core';
import { bodyOf, findDish, orderRequest, placeOrder, PUNE_ADDRESS, puneCrew, signIn, STAFF } from './people';
import type { TestServer } from './test-server';

/** One of every kind of caller, and the means to make what a route acts on. */
export async function setScene(server: Pick<TestServer, 'as'>) {
  const { kitchen, rider, takeTo } = await puneCrew(server);
  const customer = await signIn(server, '9876500001');
  const guestOrder = await placeOrder(server);
  const signedOut = await signIn(server, '9876500003');
  await signedOut.post('/auth/sign-out');

  const callers = {
    nobody: server.as(),
    wrongToken: server.as('guest_wrong'),
    signedOut,
    guest: guestOrder.customer,
    customer,
    otherCustomer: await signIn(server, '9876500002'),
    kitchen,
    otherKitchen: await signIn(server, STAFF.hyderabadKitchen),
    rider,
    secondRider: await signIn(server, STAFF.secondRider),
    otherKitchensRider: await signIn(server, STAFF.hyderabadRider),
  };

  /** The id of a new order of `customer`'s. */
  async function order(status: OrderStatus | 'unpaid'): Promise<string> {
    const { id } = (await placeOrder(server, { paymentMethod: status === 'unpaid' ? 'upi' : 'cod' }, customer)).order;
    if (status !== 'unpaid') await takeTo(id, status);
    return id;
  }
  return { server, callers, order, guestOrderId: guestOrder.order.id, dish: await findDish(server, 'Butter Chicken') };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
export type CallerName = keyof Scene['callers'];

export interface Call {
  id?: string;
  query?: Record<string, string>;
  body?: object;
  /** The status that those who may call get, when it is not a success. */
  answer?: number;
}

const CUSTOMERS: CallerName[] = ['customer', 'otherCustomer'];
const COOKS: CallerName[] = ['kitchen', 'otherKitchen'];
const RIDERS: CallerName[] = ['rider', 'secondRider', 'otherKitchensRider'];
const ACCOUNTS = [...CUSTOMERS, ...COOKS, ...RIDERS];
const VISITORS: CallerName[] = ['nobody', 'wrongToken', 'guest'];
const EVERYONE: CallerName[] = [...VISITORS, 'signedOut', ...ACCOUNTS];
const FIX = { lat: 18.52, lng: 73.86, heading: 90, ageMs: 0 };

type Entry = [name: string, allowed: CallerName[], call?: (scene: Scene) => Call | Promise<Call>];

const onOrder = (status: OrderStatus | 'unpaid', body?: object) => async (scene: Scene) => ({
  id: await scene.order(status),
  body,
});
const onAddress = (body?: object) => async (scene: Scene) => ({
  id: bodyOf(await scene.callers.customer.post('/addresses', PUNE_ADDRESS)).id,
  body,
});

/** Every route, who may call it, and a valid call. Everyone else must be refused. */
export const ROUTES: Entry[] = [
  ['GET /openapi.json', EVERYONE],
  ['GET /health', EVERYONE],
  ['GET /config', EVERYONE],
  ['GET /map/streets', EVERYONE, () => ({ answer: 404 })],
  ['GET /coverage', EVERYONE, () => ({ query: { pincode: '411001', lat: '18.5', lng: '73.8' } })],
  ['GET /kitchens/{id}/menu', EVERYONE, ({ dish }) => ({ id: dish.kitchenId })],
  ['POST /auth/otp/request', EVERYONE, () => ({ body: { phone: '9876500009' } })],
  [
    'POST /auth/otp/verify',
    EVERYONE,
    () => ({ body: { email: 'a@example.com', code: '000000', name: 'A' }, answer: 400 }),
  ],
  ['POST /auth/sign-out', ACCOUNTS],
  ['GET /me', ACCOUNTS],
  ['PATCH /me', ACCOUNTS, () => ({ body: { name: 'New Name' } })],
  ['DELETE /me', CUSTOMERS],
  ['GET /addresses', CUSTOMERS],
  ['POST /addresses', CUSTOMERS, () => ({ body: { ...PUNE_ADDRESS, lat: 18.52, lng: 73.87, isDefault: true } })],
  ['PUT /addresses/{id}', ['customer'], onAddress(PUNE_ADDRESS)],
  ['DELETE /addresses/{id}', ['customer'], onAddress()],
  ['PATCH /kitchen', COOKS, () => ({ body: { open: true } })],
  ['PATCH /dishes/{id}', ['kitchen'], ({ dish }) => ({ id: dish.id, body: { available: false } })],
  [
    'POST /orders',
    [...VISITORS, ...CUSTOMERS],
    async ({ server }) => ({
      body: await orderRequest(server, { paymentMethod: 'upi', note: 'Hot', expectedTotalPaise: 45000 }),
    }),
  ],
  ['GET /orders', CUSTOMERS, () => ({ query: { cursor: 'f' } })],
  ['GET /orders/{id}', ['customer', 'kitchen', 'rider'], onOrder('picked_up')],
  ['GET /orders/{id}', ['customer'], onOrder('unpaid')],
  ['POST /orders/{id}/status', ['customer'], onOrder('placed', { status: 'cancelled', reason: 'By mistake' })],
  ['POST /orders/{id}/status', ['kitchen'], onOrder('placed', { status: 'accepted', prepMinutes: 20 })],
  [
    'POST /orders/{id}/status',
    ['rider'],
    async ({ order, callers }) => {
      const id = await order('picked_up');
      await callers.rider.post(`/orders/${id}/cash-collected`);
      return { id, body: { status: 'delivered' } };
    },
  ],
  ['POST /orders/{id}/cash-collected', ['rider'], onOrder('picked_up')],
  ['POST /orders/{id}/location', ['rider'], onOrder('picked_up', FIX)],
  ['POST /orders/{id}/reorder', ['customer'], onOrder('delivered', { pincode: '411002' })],
  ['POST /orders/{id}/payments', ['customer'], onOrder('unpaid')],
  [
    'POST /orders/{id}/payments/confirm',
    ['customer'],
    async ({ order, callers }) => {
      const id = await order('unpaid');
      return { id, body: { ...bodyOf(await callers.customer.post(`/orders/${id}/payments`)), outcome: 'success' } };
    },
  ],
  ['POST /payments/callback', EVERYONE, () => ({ body: { outcome: 'success' }, answer: 404 })],
  ['DELETE /orders/{id}/personal-data', ['guest'], ({ guestOrderId }) => ({ id: guestOrderId })],
  ['GET /kitchen/orders', COOKS],
  ['GET /rider/orders', RIDERS],
  ['POST /demo/orders/{id}/play', ['customer'], onOrder('placed')],
];

/** The same for socket events, whose payload is the call's `body`. */
export const EVENTS: Entry[] = [
  [
    'subscribe',
    ['customer', 'kitchen', 'rider'],
    async ({ order }) => ({ body: { orderId: await order('picked_up') } }),
  ],
  ['subscribe', ['customer', 'kitchen'], async ({ order }) => ({ body: { orderId: await order('ready') } })],
  ['subscribe', ['customer'], async ({ order }) => ({ body: { orderId: await order('unpaid') } })],
  ['subscribe', ['guest', 'kitchen'], ({ guestOrderId }) => ({ body: { orderId: guestOrderId } })],
  ['menu.watch', ['nobody', 'guest', ...ACCOUNTS], ({ dish }) => ({ body: { kitchenId: dish.kitchenId } })],
  ['rider.location', ['rider'], async ({ order }) => ({ body: { orderId: await order('picked_up'), ...FIX } })],
];

export function requestLine(route: string, { id = '', query }: Call): { method: string; path: string } {
  const [method, pattern] = route.split(' ') as [string, string];
  return { method, path: pattern.replace('{id}', id) + (query ? `?${new URLSearchParams(query)}` : '') };
}
