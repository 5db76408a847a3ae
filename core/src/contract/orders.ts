import { z } from 'zod';
import { FIELDS } from '../fields';
import { MAX_CART_LINES, MAX_LINE_QTY, MAX_PREP_MINUTES, QTY_OUT_OF_RANGE } from '../limits';
import { ORDER_STATUSES } from '../status';
import { CATEGORIES, PAYMENT_METHODS, PAYMENT_STATUSES, PORTIONS } from '../vocabulary';
import { addressInputSchema, addressSnapshotSchema } from './addresses';
import { idSchema, latSchema, lngSchema, momentSchema, paiseSchema, typedIfGiven } from './common';
import { kitchenSchema } from './menu';

const portionName = z.enum(PORTIONS);

export const orderLineSchema = z.object({
  dishId: z.string(),
  name: z.string(),
  category: z.enum(CATEGORIES),
  portion: portionName,
  qty: z.int(),
  unitPricePaise: paiseSchema,
});

export const billSchema = z.object({
  subtotalPaise: paiseSchema,
  deliveryFeePaise: paiseSchema,
  taxPaise: paiseSchema,
  totalPaise: paiseSchema,
});

export const statusEventSchema = z.object({
  orderId: z.string(),
  status: z.enum(ORDER_STATUSES),
  at: momentSchema,
  actorId: z.string().nullable().describe('A user id, "guest", "owner" or "system"; null once blanked.'),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export const riderLocationSchema = z.object({
  riderId: z.string(),
  orderId: z.string(),
  lat: z.number(),
  lng: z.number(),
  heading: z.number().nullable(),
  at: momentSchema.describe("When the fix was taken, on the server's clock."),
});
export type RiderLocation = z.infer<typeof riderLocationSchema>;

/** Personal fields are null when the caller's role may not see them, and once they are blanked. */
export const orderSchema = z.object({
  id: z.string(),
  number: z.int().describe('Counts from 1 in each kitchen on each Indian day.'),
  version: z.int().describe('Rises with every change.'),
  status: z.enum(ORDER_STATUSES),
  userId: z.string().nullable(),
  guestName: z.string().nullable(),
  guestPhone: z.string().nullable(),
  customerName: z.string().nullable().describe("The account's or the guest's name."),
  contactPhone: z.string().nullable(),
  addressSnapshot: addressSnapshotSchema.nullable(),
  locality: z.string().nullable().describe('City and PIN code.'),
  distanceMetres: z.int().describe('Kitchen to door in a straight line, to the nearest 100 m.'),
  note: z.string().nullable(),
  kitchenId: z.string(),
  kitchen: kitchenSchema.omit({ open: true, takingOrders: true, hours: true }),
  riderId: z.string().nullable(),
  rider: z.object({ name: z.string(), phone: z.string().nullable() }).nullable(),
  riderLocation: riderLocationSchema.nullable(),
  lines: z.array(orderLineSchema),
  ...billSchema.shape,
  paymentMethod: z.enum(PAYMENT_METHODS),
  paymentStatus: z.enum(PAYMENT_STATUSES),
  payBy: momentSchema.nullable().describe('While payment is pending: when the order is cancelled without it.'),
  refundedAt: momentSchema.nullable().describe('When the gateway confirmed the refund.'),
  prepMinutes: z.int().nullable(),
  etaAt: momentSchema.nullable().describe('Set from acceptance until the order ends.'),
  rejectReason: z.string().nullable(),
  cancelReason: z.string().nullable(),
  events: z.array(statusEventSchema),
  sentToKitchenAt: momentSchema.nullable().describe('At placing for cash, at payment otherwise.'),
  createdAt: momentSchema,
  updatedAt: momentSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const placeOrderSchema = z.object({
  lines: z
    .array(
      z.object({
        dishId: idSchema,
        portion: portionName,
        qty: z.int().min(1, QTY_OUT_OF_RANGE).max(MAX_LINE_QTY, QTY_OUT_OF_RANGE),
      }),
    )
    .min(1, 'Your cart is empty.')
    .max(MAX_CART_LINES, `An order holds up to ${MAX_CART_LINES} lines.`),
  paymentMethod: z.enum(PAYMENT_METHODS),
  addressId: idSchema.optional(),
  address: addressInputSchema.optional(),
  guestName: typedIfGiven(FIELDS.name),
  guestPhone: typedIfGiven(FIELDS.phone),
  contactPhone: typedIfGiven(FIELDS.phone),
  note: typedIfGiven(FIELDS.note),
  expectedTotalPaise: paiseSchema.optional().describe('Only a guard: a different total is a 409 price_changed.'),
});
export type PlaceOrder = z.input<typeof placeOrderSchema>;
export type CheckedPlaceOrder = z.output<typeof placeOrderSchema>;

const NEEDS_KEY = 'Send an Idempotency-Key header of up to 200 characters, new for each order.';
export const placeOrderHeadersSchema = z.looseObject({
  'idempotency-key': z.string(NEEDS_KEY).min(1, NEEDS_KEY).max(200, NEEDS_KEY),
});

export const placedOrderSchema = z.object({ order: orderSchema, guestToken: z.string().optional() });
export type PlacedOrder = z.infer<typeof placedOrderSchema>;

export const orderPageQuerySchema = z.object({ cursor: idSchema.optional() });
export const orderPageSchema = z.object({ orders: z.array(orderSchema), nextCursor: z.string().nullable() });
export type OrderPage = z.infer<typeof orderPageSchema>;

export const statusChangeSchema = z.object({
  status: z.enum(ORDER_STATUSES),
  prepMinutes: z.int().min(1).max(MAX_PREP_MINUTES).optional().describe('Needed to accept.'),
  reason: typedIfGiven(FIELDS.reason).describe('Needed to reject.'),
});
export type StatusChange = z.output<typeof statusChangeSchema>;

export const locationFixSchema = z.object({
  lat: latSchema,
  lng: lngSchema,
  heading: z.number().min(-1).max(360).nullish().describe('Phones report an unknown heading as -1.'),
  ageMs: z.number().nonnegative().optional().describe('How long ago the fix was taken.'),
});
export type LocationFix = z.infer<typeof locationFixSchema>;

const lineName = z.object({ name: z.string(), portion: portionName });
export const droppedLineSchema = lineName.extend({ dishId: z.string(), reason: z.enum(['sold_out', 'not_on_menu']) });
export type DroppedLine = z.infer<typeof droppedLineSchema>;
export const repricedLineSchema = lineName.extend({ wasPaise: paiseSchema, nowPaise: paiseSchema });
export type RepricedLine = z.infer<typeof repricedLineSchema>;

export const reorderRequestSchema = z.object({ pincode: typedIfGiven(FIELDS.pincode) }).nullish();
export const reorderSchema = z.object({
  kitchenId: z.string(),
  lines: z.array(orderLineSchema),
  dropped: z.array(droppedLineSchema),
  repriced: z.array(repricedLineSchema),
});
export type Reorder = z.infer<typeof reorderSchema>;

export const kitchenQueueSchema = z.object({ orders: z.array(orderSchema).describe('Open orders, oldest first.') });
export type KitchenQueue = z.infer<typeof kitchenQueueSchema>;

export const riderQueueSchema = z.object({
  ready: z.array(orderSchema),
  active: z.array(orderSchema),
  today: z.object({ deliveries: z.int(), cashPaise: paiseSchema }),
});
export type RiderQueue = z.infer<typeof riderQueueSchema>;
