import type { Role } from '@chicken-mutton/core';
import { v7 as newId } from 'uuid';
import type { Database, UserRow } from '../db/tables';
import { kitchenNamed } from '../menu/kitchens';

export interface NewStaff {
  name: string;
  role: Exclude<Role, 'customer'>;
  /** The kitchen's name. */
  kitchen: string;
  phone?: string;
  email?: string;
}

/** Call it in a transaction. */
export async function addStaff(db: Database, { kitchen, ...staff }: NewStaff, now: number): Promise<UserRow> {
  const authSubject = staff.phone ? `phone:${staff.phone}` : `email:${staff.email}`;
  const kitchenId = (await kitchenNamed(db, kitchen)).id;
  return db
    .insertInto('users')
    .values({ ...staff, id: newId(), authSubject, kitchenId, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}
