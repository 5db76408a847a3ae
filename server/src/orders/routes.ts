import {
  idParamsSchema as params,
  kitchenQueueSchema,
  okSchema,
  orderPageQuerySchema,
  orderPageSchema,
  orderSchema,
  placedOrderSchema,
  placeOrderHeadersSchema,
  placeOrderSchema,
  reorderRequestSchema,
  reorderSchema,
  riderQueueSchema,
  statusChangeSchema,
} from '@chicken-mutton/core/contract';
import type { Context } from '../context';
import { accountOf, staffOf } from '../http/access';
import type { Api } from '../http/api';
import { listCustomerOrders, listKitchenQueue, listRiderQueue } from './lists';
import { confirmCash, moveOrder } from './moves';
import { presentOrder } from './order-view';
import { forgetGuestOrder } from './personal-data';
import { placeOrder } from './place-order';
import { reorder } from './reorder';
import { readOrderAs } from './visibility';

export function addOrderRoutes(api: Api, context: Context): void {
  const config = { access: 'visitor' } as const;
  const response = { 200: orderSchema };

  api.post(
    '/orders',
    {
      config,
      schema: {
        summary: 'Place an order, with an account or as a guest',
        headers: placeOrderHeadersSchema,
        body: placeOrderSchema,
        response: { 200: placedOrderSchema },
      },
    },
    ({ caller, headers, body }) => placeOrder(context, caller, headers['idempotency-key'], body),
  );

  api.get(
    '/orders',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Your orders, newest first',
        querystring: orderPageQuerySchema,
        response: { 200: orderPageSchema },
      },
    },
    (request) => listCustomerOrders(context, accountOf(request).user.id, request.query.cursor),
  );

  api.get('/orders/:id', { config, schema: { summary: 'One order', params, response } }, async (request) => {
    const { order, party } = await readOrderAs(context.db, request.caller, request.params.id);
    return presentOrder(context, order, party);
  });

  api.post(
    '/orders/:id/status',
    { config, schema: { summary: 'Move an order, or cancel it', params, body: statusChangeSchema, response } },
    (request) => moveOrder(context, request.caller, request.params.id, request.body),
  );

  api.post(
    '/orders/:id/cash-collected',
    { config, schema: { summary: 'Confirm, as its rider, that the cash was collected', params, response } },
    (request) => confirmCash(context, request.caller, request.params.id),
  );

  api.post(
    '/orders/:id/reorder',
    {
      config,
      schema: {
        summary: "An order's lines at today's prices",
        params,
        body: reorderRequestSchema,
        response: { 200: reorderSchema },
      },
    },
    (request) => reorder(context, request.caller, request.params.id, request.body?.pincode),
  );

  api.delete(
    '/orders/:id/personal-data',
    { config, schema: { summary: "Delete a guest's data", params, response: { 200: okSchema } } },
    async (request) => {
      await forgetGuestOrder(context, request.caller, request.params.id);
      return { ok: true } as const;
    },
  );

  api.get(
    '/kitchen/orders',
    {
      config: { access: 'kitchen' },
      schema: { summary: "Your kitchen's open orders", response: { 200: kitchenQueueSchema } },
    },
    (request) => listKitchenQueue(context, staffOf(request)),
  );

  api.get(
    '/rider/orders',
    {
      config: { access: 'rider' },
      schema: { summary: 'Orders to pick up, and those you carry', response: { 200: riderQueueSchema } },
    },
    (request) => listRiderQueue(context, staffOf(request)),
  );
}
