import type { SignedIn } from '@chicken-mutton/core';
import { v7 as newId } from 'uuid';
import { ApiError } from '../api-error';
import type { Context } from '../context';
import type { Database, UserRow } from '../db/tables';
import { rooms } from '../tracking/announcements';
import { forgetCodes, judgeCode } from './codes';
import { authSubjectOf, type Contact } from './contacts';
import { toUser } from './profile';
import { newToken } from './tokens';

function registerCustomer(db: Database, contact: Contact, name: string | undefined, now: number): Promise<UserRow> {
  if (!name) throw new ApiError('name_required', 'Enter your name to finish signing up.', { field: 'name' });
  return db
    .insertInto('users')
    .values({
      id: newId(),
      authSubject: authSubjectOf(contact),
      role: 'customer',
      name,
      [contact.channel]: contact.address,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** `name` counts only for someone new. */
export async function signIn(context: Context, contact: Contact, code: string, name?: string): Promise<SignedIn> {
  const authSubject = authSubjectOf(contact);
  const now = context.clock.now();
  const outcome = await context.db.transaction().execute(async (db) => {
    const refusal = await judgeCode(context, db, authSubject, code);
    if (refusal) return refusal;

    const known = await db.selectFrom('users').selectAll().where('authSubject', '=', authSubject).executeTakeFirst();
    const user = known ?? (await registerCustomer(db, contact, name, now));
    const { token, tokenHash } = newToken('account');
    await db.insertInto('sessions').values({ tokenHash, userId: user.id, createdAt: now }).execute();
    await forgetCodes(context, db, authSubject);
    return { token, user: toUser(user) };
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

export async function signOut(context: Context, tokenHash: string): Promise<void> {
  await context.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  await context.announce({ type: 'disconnect', room: rooms.session(tokenHash) });
}
