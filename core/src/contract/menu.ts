import { z } from 'zod';
import { BONE_KINDS, CATEGORIES, HEAT_LEVELS, PORTIONS } from '../vocabulary';
import { paiseSchema } from './common';

export const portionSchema = z.object({
  name: z.enum(PORTIONS),
  pricePaise: paiseSchema,
  size: z.string().nullable().describe('"450 g" or "6 pieces".'),
  serves: z.string().nullable().describe('"1" or "2-3".'),
});
export type Portion = z.infer<typeof portionSchema>;

export const dishSchema = z.object({
  id: z.string(),
  kitchenId: z.string(),
  category: z.enum(CATEGORIES),
  name: z.string(),
  description: z.string(),
  imageUrl: z.string().nullable().describe('A path on this server, whose content never changes.'),
  thumbnailUrl: z.string().nullable(),
  blurhash: z.string().nullable(),
  photoCredit: z.string().nullable(),
  group: z.string().nullable(),
  heat: z.enum(HEAT_LEVELS).nullable(),
  bone: z.enum(BONE_KINDS).nullable(),
  allergens: z.array(z.string()).nullable().describe('Empty when the kitchen says "none"; null when it does not say.'),
  preparation: z.string().nullable(),
  portions: z.array(portionSchema),
  available: z.boolean(),
});
export type Dish = z.infer<typeof dishSchema>;

export const kitchenSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  open: z.boolean().describe("The kitchen's own switch."),
  takingOrders: z.boolean().describe('Switched on and within its hours.'),
  hours: z.array(z.object({ opens: z.int(), closes: z.int() })).describe('Minutes after midnight in India.'),
  address: z.string().nullable(),
  phone: z.string().nullable(),
  fssai: z.string().nullable(),
  gstin: z.string().nullable(),
});
export type Kitchen = z.infer<typeof kitchenSchema>;

export const menuSchema = z.object({ kitchen: kitchenSchema, dishes: z.array(dishSchema) });
export type Menu = z.infer<typeof menuSchema>;

export const kitchenChangeSchema = z.object({ open: z.boolean() });
export const dishChangeSchema = z.object({ available: z.boolean() });
