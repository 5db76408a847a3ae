import { z } from 'zod';
import type { FieldRule } from '../fields';

/** A text field that is tidied and checked by the same rule as the app's forms. */
export function typed(rule: FieldRule): z.ZodType<string, string> {
  return z
    .string()
    .max(2000)
    .transform((text, context) => {
      const parsed = rule(text);
      if (parsed.ok) return parsed.value;
      context.addIssue(parsed.message);
      return z.NEVER;
    });
}

/** As `typed`, where blank, null and absent all mean "not given". */
export function typedIfGiven(rule: FieldRule): z.ZodOptional<z.ZodType<string | undefined, string | null>> {
  return typed((text) => (text.trim() ? rule(text) : { ok: true, value: '' }))
    .nullable()
    .transform((value) => value || undefined)
    .optional();
}

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'This is not an id.');
export const idParamsSchema = z.object({ id: idSchema });
export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
export const paiseSchema = z.int().nonnegative();
export const momentSchema = z.string().meta({ format: 'date-time' });
export const okSchema = z.object({ ok: z.literal(true) });
