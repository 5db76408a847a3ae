import {
  addressInputSchema,
  addressListSchema,
  addressSchema,
  idParamsSchema,
  okSchema,
} from '@chicken-mutton/core/contract';
import type { Context } from '../context';
import { accountOf } from '../http/access';
import type { Api } from '../http/api';
import { addAddress, deleteAddress, listAddresses, replaceAddress } from './addresses';

export function addAddressRoutes(api: Api, { db }: Context): void {
  const config = { access: 'customer' } as const;

  api.get(
    '/addresses',
    { config, schema: { summary: 'Your addresses, the default first', response: { 200: addressListSchema } } },
    async (request) => ({ addresses: await listAddresses(db, accountOf(request).user.id) }),
  );

  api.post(
    '/addresses',
    { config, schema: { summary: 'Save an address', body: addressInputSchema, response: { 201: addressSchema } } },
    async (request, reply) => reply.code(201).send(await addAddress(db, accountOf(request).user.id, request.body)),
  );

  api.put(
    '/addresses/:id',
    {
      config,
      schema: {
        summary: 'Replace an address',
        params: idParamsSchema,
        body: addressInputSchema,
        response: { 200: addressSchema },
      },
    },
    (request) => replaceAddress(db, accountOf(request).user.id, request.params.id, request.body),
  );

  api.delete(
    '/addresses/:id',
    { config, schema: { summary: 'Delete an address', params: idParamsSchema, response: { 200: okSchema } } },
    async (request) => {
      await deleteAddress(db, accountOf(request).user.id, request.params.id);
      return { ok: true } as const;
    },
  );
}
