import { errorSchema } from '@chicken-mutton/core/contract';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { packageVersion } from '../package-root';
import type { Access } from './access';
import type { Api } from './api';

const BEARER = { bearer: [] };
const ACCESS: Record<Access, { description: string; security: Record<string, string[]>[] }> = {
  public: { description: 'Needs no token.', security: [] },
  visitor: { description: "Takes an account's or a guest's token, and decides by the order.", security: [BEARER, {}] },
  account: { description: 'Needs an account.', security: [BEARER] },
  customer: { description: 'Needs a customer account.', security: [BEARER] },
  kitchen: { description: 'Needs a kitchen account.', security: [BEARER] },
  rider: { description: 'Needs a rider account.', security: [BEARER] },
};
const REFUSAL = { description: 'A refusal', $ref: '#/components/schemas/Error' };

/** Describes the routes that are added to this scope after it. */
export async function addOpenApi(api: Api): Promise<void> {
  await (api as FastifyInstance).register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Chicken Mutton Delivery', version: packageVersion },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
        schemas: { Error: z.toJSONSchema(errorSchema) as object },
      },
    },
    transform(documented) {
      const { schema, url } = jsonSchemaTransform(documented);
      const access = documented.route.config?.access ?? 'account';
      const response = { ...(schema?.response ?? { 200: { description: 'JSON', type: 'object' } }), default: REFUSAL };
      return { url, schema: { ...schema, ...ACCESS[access], 'x-access': access, response } };
    },
  });
  api.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This description' } }, () =>
    api.swagger(),
  );
}
