import {
  idParamsSchema as params,
  okSchema,
  paymentResultSchema,
  paymentStartedSchema,
  paymentVerdictSchema,
} from '@chicken-mutton/core/contract';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { confirmPayment, startPayment, takeCallback } from './pay';

export function addPaymentRoutes(api: Api, context: Context): void {
  const config = { access: 'visitor' } as const;

  api.post(
    '/orders/:id/payments',
    {
      config,
      schema: {
        summary: 'Start, or return to, the payment of an order',
        params,
        response: { 200: paymentStartedSchema },
      },
    },
    (request) => startPayment(context, request.caller, request.params.id),
  );

  api.post(
    '/orders/:id/payments/confirm',
    {
      config,
      schema: {
        summary: 'Have the gateway judge a payment',
        params,
        body: paymentResultSchema,
        response: { 200: paymentVerdictSchema },
      },
    },
    (request) => confirmPayment(context, request.caller, request.params.id, request.body),
  );

  void api.register(async (unparsed: Api) => {
    // A signature covers the exact bytes.
    unparsed.removeAllContentTypeParsers();
    unparsed.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
    unparsed.post(
      '/payments/callback',
      {
        config: { access: 'public' },
        schema: { summary: "The payment provider's signed callback", response: { 200: okSchema } },
      },
      async ({ body, headers }) => {
        await takeCallback(context, (body as Buffer | undefined) ?? Buffer.alloc(0), headers);
        return { ok: true } as const;
      },
    );
  });
}
