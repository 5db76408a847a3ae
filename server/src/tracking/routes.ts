import { idParamsSchema, locationFixSchema, okSchema } from '@chicken-mutton/core/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { takeRiderFix } from './rider-fixes';

export function addTrackingRoutes(api: Api, context: Context): void {
  api.post(
    '/orders/:id/location',
    {
      config: { access: 'visitor' },
      schema: {
        summary: "Share the rider's position from a phone in the background",
        params: idParamsSchema,
        body: locationFixSchema,
        response: { 200: okSchema },
      },
    },
    async ({ caller, params, body }) => {
      await takeRiderFix(context, caller, params.id, body);
      return { ok: true } as const;
    },
  );
}
