import { ApiError } from '../api-error';
import { createBatcher } from '../db/batcher';
import type { Database, UserRow } from '../db/tables';
import { hashToken, TOKEN_PREFIX } from './tokens';

export type AccountCaller = { kind: 'account'; user: UserRow; tokenHash: string };
export type Caller = AccountCaller | { kind: 'guest'; orderId: string } | { kind: 'anonymous' };

export const ANONYMOUS: Caller = { kind: 'anonymous' };

export function signedOut(): ApiError {
  return new ApiError('signed_out', 'Please sign in to continue.');
}

async function readSessionUsers(db: Database, tokenHashes: string[]): Promise<(UserRow | undefined)[]> {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('tokenHash')
    .where('tokenHash', 'in', tokenHashes)
    .execute();
  const users = new Map(rows.map(({ tokenHash, ...user }) => [tokenHash, user]));
  return tokenHashes.map((tokenHash) => users.get(tokenHash));
}

const finders = new WeakMap<Database, (tokenHash: string) => Promise<UserRow | undefined>>();

/** Requests that arrive together share one query. It starts after they all came, so a sign-out holds at once. */
function findSessionUser(db: Database, tokenHash: string): Promise<UserRow | undefined> {
  const find = finders.get(db) ?? createBatcher((tokenHashes: string[]) => readSessionUsers(db, tokenHashes));
  finders.set(db, find);
  return find(tokenHash);
}

/** Who holds this token. A dead account token throws; any other unknown token is simply nobody. */
export async function identifyCaller(db: Database, token: string | undefined): Promise<Caller> {
  if (!token) return ANONYMOUS;
  const tokenHash = hashToken(token);

  if (token.startsWith(TOKEN_PREFIX.account)) {
    const user = await findSessionUser(db, tokenHash);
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
