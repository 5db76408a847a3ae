import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import {
  dishChangeSchema,
  dishSchema,
  idParamsSchema,
  kitchenChangeSchema,
  kitchenSchema,
  menuSchema,
} from '@chicken-mutton/core/contract';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { staffOf } from '../http/access';
import type { Api } from '../http/api';
import { currentDishes } from './dishes';
import { readKitchen, toKitchen } from './kitchens';
import { setDishAvailable, setKitchenOpen } from './switches';

export function addMenuRoutes(api: Api, context: Context): void {
  // A menu is the largest and most repeated reply, so each version is serialised and compressed once.
  const bodies = new LRUCache<string, { plain: Buffer; gzipped: Buffer }>({ max: 50 });

  api.get(
    '/kitchens/:id/menu',
    {
      config: { access: 'public' },
      schema: { summary: "A kitchen's menu", params: idParamsSchema, response: { 200: menuSchema } },
    },
    async (request, typedReply) => {
      const reply = typedReply as FastifyReply;
      const row = await readKitchen(context.db, request.params.id);
      const kitchen = toKitchen(row, context.clock.now());
      const etag = `"${row.id}.${row.menuVersion}.${kitchen.takingOrders ? 'open' : 'closed'}"`;
      reply.headers({ etag: `W/${etag}`, 'cache-control': 'no-cache', vary: 'accept-encoding' });
      if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();

      let body = bodies.get(etag);
      if (!body) {
        const plain = Buffer.from(JSON.stringify({ kitchen, dishes: await currentDishes(context, row) }));
        body = { plain, gzipped: await promisify(gzip)(plain) };
        bodies.set(etag, body);
      }
      reply.type('application/json; charset=utf-8');
      if (!request.headers['accept-encoding']?.includes('gzip')) return reply.send(body.plain);
      return reply.header('content-encoding', 'gzip').send(body.gzipped);
    },
  );

  api.patch(
    '/kitchen',
    {
      config: { access: 'kitchen' },
      schema: { summary: 'Open or close your kitchen', body: kitchenChangeSchema, response: { 200: kitchenSchema } },
    },
    (request) => setKitchenOpen(context, staffOf(request).kitchenId, request.body.open),
  );

  api.patch(
    '/dishes/:id',
    {
      config: { access: 'kitchen' },
      schema: {
        summary: 'Mark a dish sold out or available',
        params: idParamsSchema,
        body: dishChangeSchema,
        response: { 200: dishSchema },
      },
    },
    (request) => setDishAvailable(context, staffOf(request).kitchenId, request.params.id, request.body.available),
  );
}
