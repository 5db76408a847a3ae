import { z } from 'zod';
import { orderSchema } from './orders';

export const paymentStartedSchema = z.object({
  providerOrderId: z.string(),
  checkoutUrl: z.string().optional().describe("A live gateway's own payment page. The local gateway has none."),
});
export type PaymentStarted = z.infer<typeof paymentStartedSchema>;

/** Fields beside `providerOrderId` belong to the gateway. The local one takes `outcome`: "success" or "failure". */
export const paymentResultSchema = z.looseObject({ providerOrderId: z.string().regex(/^[!-~]{1,200}$/) });
export type PaymentResult = z.infer<typeof paymentResultSchema>;

export const paymentVerdictSchema = z.object({
  status: z.enum(['captured', 'failed']),
  reason: z.string().optional(),
  order: orderSchema.describe('A capture that came too late leaves this cancelled and refunded.'),
});
export type PaymentVerdict = z.infer<typeof paymentVerdictSchema>;
