import { z } from 'zod';
import { FIELDS } from '../fields';
import { latSchema, lngSchema, paiseSchema, typed } from './common';

const degrees = z
  .string()
  .regex(/^-?\d+(\.\d+)?(e-?\d+)?$/, 'Give a number of degrees.')
  .transform(Number);

export const coverageQuerySchema = z.object({
  pincode: typed(FIELDS.pincode).optional(),
  lat: degrees.pipe(latSchema).optional(),
  lng: degrees.pipe(lngSchema).optional(),
});

export const coverageSchema = z.object({
  served: z.boolean().describe('In an active area whose kitchen is open now.'),
  kitchenClosed: z.boolean().describe('In an active area, but its kitchen is closed just now.'),
  pincode: z.string().nullable(),
  city: z.string().nullable(),
  state: z.string().nullable(),
  lat: z.number().nullable().describe("The PIN code's centre."),
  lng: z.number().nullable(),
  cities: z.array(z.string()).describe('Every city with an active area.'),
  kitchenId: z.string().nullable().describe('Set in an active area, also while the kitchen is closed.'),
  browseKitchenId: z.string().nullable().describe('The menu to show, also outside every area.'),
  minOrderPaise: paiseSchema.nullable(),
  deliveryFeePaise: paiseSchema.nullable(),
});
export type Coverage = z.infer<typeof coverageSchema>;
