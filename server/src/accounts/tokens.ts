import { createHmac, hash, randomBytes } from 'node:crypto';
import type { Context } from '../context';

/** The prefix tells a dead account token, which signs the app out, from a wrong guest token, which does not. */
export const TOKEN_PREFIX = { account: 'acct_', guest: 'guest_' } as const;

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function newToken(kind: keyof typeof TOKEN_PREFIX): { token: string; tokenHash: string } {
  const token = TOKEN_PREFIX[kind] + randomBytes(32).toString('base64url');
  return { token, tokenHash: hashToken(token) };
}

/** For values short enough to guess, such as a code or a phone number. */
export function keyedHash({ secret }: Pick<Context, 'secret'>, ...parts: unknown[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
