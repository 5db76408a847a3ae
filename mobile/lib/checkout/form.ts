import type { Address, CartLine, PaymentMethod, PlaceOrder, User } from '@chicken-mutton/core';
import { addressInputOf, blankAddress, type AddressValues } from '@/lib/addresses/form';

export interface CheckoutValues extends AddressValues {
  guestName: string;
  guestPhone: string;
  contactPhone: string;
  note: string;
}

/** What was typed before. Until an address is begun, its PIN code follows the area being browsed. */
export function startingValues(
  typed: Partial<CheckoutValues>,
  user: User | null,
  areaPincode: string | null | undefined,
): CheckoutValues {
  const blank = { ...blankAddress(areaPincode), guestName: '', guestPhone: '', note: '' };
  const values = { ...blank, ...typed, contactPhone: typed.contactPhone || (user?.phone ?? '') };
  const movedOn = !values.line1 && typeof areaPincode === 'string' && areaPincode !== values.pincode;
  return movedOn ? { ...values, pincode: areaPincode, pin: null } : values;
}

/** The profile's own number is left out, so that a later change to it shows here too. */
export function valuesToKeep(values: CheckoutValues, user: User | null): CheckoutValues {
  return { ...values, contactPhone: values.contactPhone === user?.phone ? '' : values.contactPhone };
}

/** An account that signs in by e-mail has no number of its own for the rider to call. */
export function needsContactPhone(user: User): boolean {
  return !user.authSubject.startsWith('phone:');
}

interface Wanted {
  lines: CartLine[];
  totalPaise: number;
  paymentMethod: PaymentMethod;
  /** Absent for a guest. */
  account?: { user: User; address: Address };
}

export function orderRequestOf(
  values: CheckoutValues,
  { lines, totalPaise, paymentMethod, account }: Wanted,
): PlaceOrder {
  const { guestName, guestPhone, contactPhone, note } = values;
  const recipient = account
    ? { addressId: account.address.id, ...(needsContactPhone(account.user) && { contactPhone }) }
    : { guestName, guestPhone, address: addressInputOf(values) };
  return {
    lines: lines.map(({ dishId, portion, qty }) => ({ dishId, portion, qty })),
    paymentMethod,
    note,
    expectedTotalPaise: totalPaise,
    ...recipient,
  };
}
