import { z } from 'zod';
import { MODES, PAYMENT_METHODS, ROLES, SIGN_IN_CHANNELS } from '../vocabulary';

export const appConfigSchema = z.object({
  mode: z.enum(MODES),
  version: z.string(),
  paymentMethods: z.array(z.enum(PAYMENT_METHODS)),
  signInChannels: z.array(z.enum(SIGN_IN_CHANNELS)).describe('Where codes can be sent. Staff codes work without any.'),
  support: z.object({ phone: z.string().nullable(), email: z.string().nullable() }),
  map: z.object({
    tileUrl: z.string().nullable(),
    streetsUrl: z.string().nullable().describe('A GeoJSON FeatureCollection of lines, on this server.'),
    attribution: z.string().nullable().describe('Plain text.'),
  }),
  demo: z
    .object({
      staff: z.array(z.object({ name: z.string(), role: z.enum(ROLES), phone: z.string(), kitchen: z.string() })),
      pincodes: z.array(z.object({ city: z.string(), pincode: z.string() })),
    })
    .optional(),
});
export type AppConfig = z.infer<typeof appConfigSchema>;
