import { z } from 'zod';
import { FIELDS } from '../fields';
import { latSchema, lngSchema, typed, typedIfGiven } from './common';

export const addressInputSchema = z
  .object({
    label: typedIfGiven(FIELDS.label),
    line1: typed(FIELDS.line1),
    line2: typedIfGiven(FIELDS.line2),
    landmark: typedIfGiven(FIELDS.landmark),
    pincode: typed(FIELDS.pincode),
    city: typedIfGiven(FIELDS.city).describe('Needed only for a PIN code that the server does not know.'),
    state: typedIfGiven(FIELDS.state),
    lat: latSchema.nullish().describe("Without a map pin, the PIN code's centre is used."),
    lng: lngSchema.nullish(),
    isDefault: z.boolean().optional(),
  })
  .refine(({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'), {
    path: ['lat'],
    message: 'Give both lat and lng, or neither.',
  });
export type AddressInput = z.input<typeof addressInputSchema>;
export type CheckedAddressInput = z.output<typeof addressInputSchema>;

const addressLines = z.object({
  label: z.string(),
  line1: z.string(),
  line2: z.string().nullable(),
  landmark: z.string().nullable(),
  pincode: z.string(),
  city: z.string(),
  state: z.string(),
});

const approximate = z.boolean().describe("No map pin was set, so `lat` and `lng` are only the PIN code's centre.");

export const addressSchema = addressLines.extend({
  id: z.string(),
  userId: z.string(),
  lat: z.number().nullable().describe('Null only for an unknown PIN code with no map pin.'),
  lng: z.number().nullable(),
  approximate,
  isDefault: z.boolean(),
});
export type Address = z.infer<typeof addressSchema>;

export const addressListSchema = z.object({ addresses: z.array(addressSchema) });
export type AddressList = z.infer<typeof addressListSchema>;

export const addressSnapshotSchema = addressLines.extend({
  lat: z.number(),
  lng: z.number(),
  // Orders from 0.1.0 did not record it.
  approximate: approximate.optional(),
});
export type AddressSnapshot = z.infer<typeof addressSnapshotSchema>;
