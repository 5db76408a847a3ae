import { FIELDS } from '@chicken-mutton/core';
import { typed } from '@chicken-mutton/core/contract';
import proxyAddr from 'proxy-addr';
import { z } from 'zod';

const startingWith = (scheme: RegExp, name: string): z.ZodString => z.string().regex(scheme, `must start with ${name}`);

const proxies = z.string().transform((list, context) => {
  const names = list.split(/[\s,]+/);
  try {
    proxyAddr.compile(names);
    return names;
  } catch (error) {
    context.addIssue(`${(error as Error).message}; give IP addresses, ranges such as 10.0.0.0/24, or "loopback"`);
    return z.NEVER;
  }
});

/** "Name: value" pairs, split by "|" or by line. */
const headers = z.string().transform((list, context) => {
  try {
    const pairs = list.split(/[|\n]/).filter((pair) => pair.trim());
    return Object.fromEntries(new Headers(pairs.map((pair) => pair.trim().split(/:(.*)/s, 2))));
  } catch {
    context.addIssue('must look like "Authorization: Bearer abc | X-Sender: KITCHN"');
    return z.NEVER;
  }
});

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: startingWith(/^postgres(ql)?:\/\//, 'postgres://').optional(),
  SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),

  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXY: proxies.optional(),

  SMTP_URL: startingWith(/^smtps?:\/\//, 'smtp:// or smtps://')
    .refine(URL.canParse, 'is not a URL; write characters such as # and / in a password as %23 and %2F')
    .optional(),
  SMTP_FROM: z.string().includes('@', { error: 'must hold an e-mail address' }).optional(),
  SMS_URL: startingWith(/^https?:\/\//, 'https://')
    .refine(URL.canParse, 'is not a URL')
    .optional(),
  SMS_METHOD: z
    .string()
    .toUpperCase()
    .pipe(z.enum(['GET', 'POST', 'PUT']))
    .optional(),
  SMS_HEADERS: headers.optional(),
  SMS_BODY: z.string().optional(),
  SMS_SUCCESS_TEXT: z.string().optional(),
  CODE_MESSAGE: z
    .string()
    .includes('{code}', { error: 'must hold {code}' })
    .default('{code} is your Chicken Mutton Delivery sign-in code. It works for 5 minutes. Do not share it.'),
  SEND_TIMEOUT_SECONDS: z.coerce.number().positive().max(60).default(8),
  PAYMENT_GATEWAY: z.string().optional(),

  MAP_TILE_URL: z
    .string()
    .regex(
      /^https?:\/\/(\{s\}\.)?[\w.-]+(:\d+)?\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/,
      'must look like https://tiles.example.com/{z}/{x}/{y}.png',
    )
    .optional(),
  MAP_STREETS_FILE: z.string().optional(),
  MAP_ATTRIBUTION: z.string().optional(),
  // Not the rule for mobile numbers: a landline or toll-free number will do.
  SUPPORT_PHONE: z
    .string()
    .regex(/^\+?[\d ()-]{6,20}$/, 'must be one phone number')
    .optional(),
  SUPPORT_EMAIL: typed(FIELDS.email).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTING_NAMES = settingsSchema.keyof().options;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(
    SETTING_NAMES.map((name) => [name, environment[name]?.trim()]).filter(([, value]) => value),
  );
  const parsed = settingsSchema.safeParse(given);
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map(({ path, message }) => `Setting ${path.join('.')}: ${message}`).join('\n'));
}
