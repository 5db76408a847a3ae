import type { Address, AddressInput, AddressList } from '@chicken-mutton/core';
import { api } from '@/lib/api/client';
import { refusalOf } from '@/lib/api/errors';

export async function fetchAddresses(): Promise<Address[]> {
  return (await api.get<AddressList>('/addresses')).addresses;
}

/** Adds an address, or replaces the one with this id. */
export function saveAddress(id: string | null, input: AddressInput): Promise<Address> {
  return id ? api.put(`/addresses/${id}`, input) : api.post('/addresses', input);
}

/** Safe to send again. */
export async function deleteAddress(id: string): Promise<void> {
  await api.delete(`/addresses/${id}`).catch((error: unknown) => {
    if (!refusalOf(error, 'not_found')) throw error;
  });
}
