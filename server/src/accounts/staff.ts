import type { Role } from '@chicken-mutton/core';
import { v7 as newId } from 'uuid';
import type { Context } from '../context';
import { takeTurn } from '../db/engine';
import type { Database, OrderRow, UserRow } from '../db/tables';
import { kitchenNamed } from '../menu/kitchens';
import { forgetCustomerOrders, markOrdersForBlanking } from '../orders/personal-data';
import { rooms } from '../tracking/announcements';
import { forgetCodes } from './codes';
import { authSubjectOf, type Contact, contactOf } from './contacts';

/** The phone or e-mail address is the login, already normalised by its field rule. */
export interface NewStaff {
  name: string;
  role: Exclude<Role, 'customer'>;
  /** The kitchen's name. */
  kitchen: string;
  phone?: string;
  email?: string;
}

export interface SavedStaff {
  user: UserRow;
  /** The account that had this login already. */
  before?: UserRow;
  signedOut: boolean;
}

const openOrders = (db: Database, column: 'userId' | 'riderId', id: string): Promise<OrderRow[]> =>
  db.selectFrom('orders').selectAll().where(column, '=', id).where('endedAt', 'is', null).orderBy('id').execute();

/** Call it in a transaction. A login that exists keeps its account, and takes the new name, role and kitchen. */
export async function saveStaff(db: Database, staff: NewStaff, now: number): Promise<SavedStaff> {
  const { name, role } = staff;
  const contact = contactOf(staff);
  const authSubject = authSubjectOf(contact);
  const kitchenId = (await kitchenNamed(db, staff.kitchen)).id;
  await takeTurn(db, authSubject);
  const before = await db.selectFrom('users').selectAll().where('authSubject', '=', authSubject).executeTakeFirst();
  if (!before) {
    const row = { id: newId(), authSubject, name, role, kitchenId, [contact.channel]: contact.address, createdAt: now };
    return {
      user: await db.insertInto('users').values(row).returningAll().executeTakeFirstOrThrow(),
      signedOut: false,
    };
  }

  // An app and its socket keep the role and kitchen that they signed in with.
  const signedOut = before.role !== role || before.kitchenId !== kitchenId;
  if (signedOut) {
    const [unfinished] = await openOrders(db, before.role === 'customer' ? 'userId' : 'riderId', before.id);
    if (unfinished) {
      throw new Error(
        `${before.name} is a ${before.role} with order ${unfinished.number} under way. Try again after it.`,
      );
    }
    await db.deleteFrom('sessions').where('userId', '=', before.id).execute();
  }
  const update = db.updateTable('users').set({ name, role, kitchenId }).where('id', '=', before.id);
  return { user: await update.returningAll().executeTakeFirstOrThrow(), before, signedOut };
}

export async function addStaff(context: Context, staff: NewStaff): Promise<SavedStaff> {
  const saved = await context.db.transaction().execute((db) => saveStaff(db, staff, context.clock.now()));
  if (saved.signedOut) await context.announce({ type: 'disconnect', room: rooms.user(saved.user.id) });
  return saved;
}

export function findStaff(db: Database, contact: Contact): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('authSubject', '=', authSubjectOf(contact))
    .where('role', '!=', 'customer')
    .executeTakeFirstOrThrow(() => new Error(`No member of staff signs in as ${contact.address}. See "staff list".`));
}

export function listStaff(db: Database, kitchenId?: string): Promise<(UserRow & { kitchen: string })[]> {
  return db
    .selectFrom('users')
    .innerJoin('kitchens', 'kitchens.id', 'users.kitchenId')
    .selectAll('users')
    .select('kitchens.name as kitchen')
    .where('users.kitchenId', 'is not', null)
    .where('deletionRequestedAt', 'is', null)
    .$if(kitchenId !== undefined, (query) => query.where('users.kitchenId', '=', kitchenId as string))
    .orderBy('kitchens.nameKey')
    .orderBy('role')
    .orderBy('users.name')
    .execute();
}

/** Locks them out at once, even in mid-delivery. Their name stays for the reports, and their login is free again. */
export async function removeStaff(
  context: Context,
  contact: Contact,
): Promise<{ user: UserRow; carrying: OrderRow[] }> {
  const now = context.clock.now();
  const user = await context.db.transaction().execute(async (db) => {
    await takeTurn(db, authSubjectOf(contact));
    const member = await findStaff(db, contact);
    await db
      .updateTable('users')
      .set({ authSubject: `removed:${member.id}`, phone: null, email: null, deletionRequestedAt: now })
      .where('id', '=', member.id)
      .execute();
    await db.deleteFrom('sessions').where('userId', '=', member.id).execute();
    await forgetCodes(context, db, member.authSubject);
    // They may have been a customer first, and can no longer delete that data themselves.
    await db.deleteFrom('addresses').where('userId', '=', member.id).execute();
    await markOrdersForBlanking(db, member.id, now);
    return member;
  });
  await context.announce({ type: 'disconnect', room: rooms.user(user.id) });
  await forgetCustomerOrders(context, user.id);
  return { user, carrying: await openOrders(context.db, 'riderId', user.id) };
}
