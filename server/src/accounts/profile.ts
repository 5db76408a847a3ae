import type { ProfileChange, User } from '@chicken-mutton/core';
import { ApiError, invalidInput } from '../api-error';
import type { Context } from '../context';
import type { UserRow } from '../db/tables';
import { toIso } from '../moments';
import { forgetCustomerOrders, markOrdersForBlanking } from '../orders/personal-data';
import { rooms } from '../tracking/announcements';
import { signedOut } from './callers';
import { forgetCodes } from './codes';

export function toUser(row: UserRow): User {
  return { ...row, createdAt: toIso(row.createdAt), deletionRequestedAt: toIso(row.deletionRequestedAt) };
}

export async function changeProfile({ db }: Context, user: UserRow, { name, phone }: ProfileChange): Promise<User> {
  if (phone && phone !== user.phone && user.authSubject.startsWith('phone:')) {
    throw invalidInput('phone', 'You sign in with this number, so it cannot be changed.');
  }
  if (!name && !phone) return toUser(user);
  const update = db.updateTable('users').set({ name, phone }).where('id', '=', user.id);
  return toUser(await update.returningAll().executeTakeFirstOrThrow(signedOut));
}

/** Sessions and addresses go with the user's row. */
export async function deleteAccount(context: Context, user: UserRow): Promise<void> {
  if (user.role !== 'customer') throw new ApiError('forbidden', 'Ask the owner to remove a staff account.');
  await context.db.transaction().execute(async (db) => {
    await db.deleteFrom('users').where('id', '=', user.id).execute();
    await forgetCodes(context, db, user.authSubject);
    await markOrdersForBlanking(db, user.id, context.clock.now());
  });
  await context.announce({ type: 'disconnect', room: rooms.user(user.id) });
  await forgetCustomerOrders(context, user.id);
}
