import type { Role } from '@chicken-mutton/core';
import type { FastifyRequest } from 'fastify';
import { type AccountCaller, ANONYMOUS, type Caller, identifyCaller, signedOut } from '../accounts/callers';
import { ApiError } from '../api-error';
import type { Database, UserRow } from '../db/tables';

/**
 * Who may call a route, set as its `config.access`. Left out, it is `account`.
 * `public` never looks at the token. `visitor` does, and leaves the decision to the route's logic.
 */
export type Access = 'public' | 'visitor' | 'account' | Role;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

export async function checkAccess(db: Database, request: FastifyRequest): Promise<Caller> {
  const access = request.routeOptions.config.access ?? 'account';
  if (access === 'public') return ANONYMOUS;

  const caller = await identifyCaller(db, /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]);
  if (access === 'visitor') return caller;
  if (caller.kind === 'anonymous') throw signedOut();
  if (caller.kind === 'guest') throw new ApiError('forbidden', 'This needs an account.');
  if (access !== 'account' && access !== caller.user.role) {
    throw new ApiError('forbidden', `Only a ${access} account can do this.`);
  }
  return caller;
}

/** The caller of a route whose access is `account` or a role. */
export function accountOf({ caller }: FastifyRequest): AccountCaller {
  if (caller.kind !== 'account') throw signedOut();
  return caller;
}

/** The caller of a route whose access is `kitchen` or `rider`. */
export function staffOf(request: FastifyRequest): UserRow & { kitchenId: string } {
  const { user } = accountOf(request);
  if (!user.kitchenId) throw new ApiError('forbidden', 'Only staff can do this.');
  return { ...user, kitchenId: user.kitchenId };
}
