import { ApiError } from '../api-error';
import type { Database, UserRow } from '../db/tables';
import { hashToken, TOKEN_PREFIX } from './tokens';

export type AccountCaller = { kind: 'account'; user: UserRow; tokenHash: string };
export type Caller = AccountCaller | { kind: 'guest'; orderId: string } | { kind: 'anonymous' };

export const ANONYMOUS: Caller = { kind: 'anonymous' };

export function signedOut(): ApiError {
  return new ApiError('signed_out', 'Please sign in to continue.');
}

/** Who holds this token. A dead account token throws; any other unknown token is simply nobody. */
export async function identifyCaller(db: Database, token: string | undefined): Promise<Caller> {
  if (!token) return ANONYMOUS;
  const tokenHash = hashToken(token);

  if (token.startsWith(TOKEN_PREFIX.account)) {
    const user = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .selectAll('users')
      .where('tokenHash', '=', tokenHash)
      .executeTakeFirst();
    if (!user) throw signedOut();
    return { kind: 'account', user, tokenHash };
  }

  const guest = await db
    .selectFrom('guestTokens')
    .select('orderId')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return guest ? { kind: 'guest', orderId: guest.orderId } : ANONYMOUS;
}
