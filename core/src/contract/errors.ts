import { z } from 'zod';
import { billSchema, orderLineSchema, orderSchema } from './orders';

/** Every error code, with the HTTP status that it travels under. */
export const ERROR_STATUS = {
  invalid_input: 400,
  wrong_code: 400,
  code_expired: 400,
  channel_unavailable: 400,
  bad_signature: 400,
  signed_out: 401,
  forbidden: 403,
  not_found: 404,
  invalid_move: 409,
  cash_not_collected: 409,
  price_changed: 409,
  sold_out: 409,
  other_kitchen: 409,
  kitchen_closed: 409,
  key_reused: 409,
  too_many_open_orders: 409,
  too_many_addresses: 409,
  payment_not_due: 409,
  payment_pending: 409,
  too_large: 413,
  unsupported_type: 415,
  name_required: 422,
  not_served: 422,
  below_minimum: 422,
  method_unavailable: 422,
  too_many_requests: 429,
  internal: 500,
  send_failed: 502,
  gateway_failed: 502,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string().describe('Fit to show.'),
  field: z.string().optional().describe('The input at fault, such as "address.pincode".'),
  order: orderSchema.optional().describe('With a 409 about an order: the order as it stands.'),
  bill: billSchema.optional().describe('With price_changed.'),
  lines: z.array(orderLineSchema).optional().describe('With price_changed.'),
  dishIds: z.array(z.string()).optional().describe('With sold_out.'),
  kitchenId: z.string().optional().describe('With other_kitchen: the kitchen that serves the address.'),
  retryAfterSeconds: z.int().optional(),
});
export type ErrorReply = z.infer<typeof errorSchema>;
