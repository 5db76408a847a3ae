import { isDeepStrictEqual } from 'node:util';
import { type Address, type CheckedAddressInput, MAX_SAVED_ADDRESSES } from '@chicken-mutton/core';
import { v7 as newId } from 'uuid';
import { ApiError, notFound } from '../api-error';
import { findArea } from '../coverage/areas';
import { type AddressRow, type Database, toFlag } from '../db/tables';
import { completeAddress } from './address-details';
import { signedOut } from './callers';

const toAddress = (row: AddressRow): Address => ({
  ...row,
  approximate: row.approximate === 1,
  isDefault: row.isDefault === 1,
});

/** The default first, then the rest from oldest to newest. */
export async function listAddresses(db: Database, userId: string): Promise<Address[]> {
  const query = db.selectFrom('addresses').selectAll().where('userId', '=', userId);
  return (await query.orderBy('isDefault', 'desc').orderBy('id').execute()).map(toAddress);
}

/** Changes to one person's address book take turns, so its limit and its single default hold in a race. */
function changeBook<Result>(
  db: Database,
  userId: string,
  change: (transaction: Database, book: Address[]) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    // Writing the user's row takes its lock, and also waits for a deletion that is under way.
    await transaction
      .updateTable('users')
      .set((row) => ({ name: row.ref('name') }))
      .where('id', '=', userId)
      .returning('id')
      .executeTakeFirstOrThrow(signedOut);
    return change(transaction, await listAddresses(transaction, userId));
  });
}

async function makeDefault(db: Database, userId: string, id: string): Promise<void> {
  await db.updateTable('addresses').set({ isDefault: 0 }).where('userId', '=', userId).execute();
  await db.updateTable('addresses').set({ isDefault: 1 }).where('id', '=', id).execute();
}

export async function addAddress(db: Database, userId: string, input: CheckedAddressInput): Promise<Address> {
  const details = completeAddress(input, await findArea(db, input.pincode));
  return changeBook(db, userId, async (transaction, book) => {
    // A retry after a lost reply must not save the address twice.
    const saved = book.find((address) => isDeepStrictEqual(address, { ...address, ...details }));
    if (saved) {
      if (input.isDefault) await makeDefault(transaction, userId, saved.id);
      return { ...saved, isDefault: input.isDefault || saved.isDefault };
    }
    if (book.length >= MAX_SAVED_ADDRESSES) {
      throw new ApiError('too_many_addresses', `You can save ${MAX_SAVED_ADDRESSES} addresses. Delete one first.`);
    }
    const row = {
      ...details,
      approximate: toFlag(details.approximate),
      id: newId(),
      userId,
      isDefault: toFlag(input.isDefault || book.length === 0),
    };
    await transaction.insertInto('addresses').values(row).execute();
    if (row.isDefault) await makeDefault(transaction, userId, row.id);
    return toAddress(row);
  });
}

/** The default stays the default until another address is made it. */
export async function replaceAddress(
  db: Database,
  userId: string,
  id: string,
  input: CheckedAddressInput,
): Promise<Address> {
  const details = completeAddress(input, await findArea(db, input.pincode));
  return changeBook(db, userId, async (transaction, book) => {
    if (!book.some((address) => address.id === id)) throw notFound('address');
    if (input.isDefault) await makeDefault(transaction, userId, id);
    const update = transaction
      .updateTable('addresses')
      .set({ ...details, approximate: toFlag(details.approximate) })
      .where('id', '=', id);
    return toAddress(await update.returningAll().executeTakeFirstOrThrow());
  });
}

export function deleteAddress(db: Database, userId: string, id: string): Promise<void> {
  return changeBook(db, userId, async (transaction, book) => {
    if (!book.some((address) => address.id === id)) throw notFound('address');
    await transaction.deleteFrom('addresses').where('id', '=', id).execute();
    const first = book.find((address) => address.id !== id);
    if (first && !first.isDefault) await makeDefault(transaction, userId, first.id);
  });
}
