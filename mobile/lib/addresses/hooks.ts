import type { Address, AddressInput } from '@chicken-mutton/core';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/lib/query-client';
import { useSession } from '@/store/session';
import { deleteAddress, fetchAddresses, saveAddress } from './api';

export const ADDRESSES_KEY = ['addresses'];

/** The account's addresses, the default first. Idle for guests. */
export function useAddresses(): UseQueryResult<Address[]> {
  return useQuery({
    queryKey: ADDRESSES_KEY,
    queryFn: fetchAddresses,
    enabled: useSession().status === 'signed-in',
    meta: { persist: true },
  });
}

/** Shows a change at once; the refetch brings the server's order and default. */
function changeList(change: (list: Address[]) => Address[]): void {
  queryClient.setQueryData<Address[]>(ADDRESSES_KEY, (list = []) => change(list));
  void queryClient.invalidateQueries({ queryKey: ADDRESSES_KEY });
}

export function useSaveAddress(id: string | null): UseMutationResult<Address, Error, AddressInput> {
  return useMutation({
    mutationFn: (input: AddressInput) => saveAddress(id, input),
    onSuccess: (saved) =>
      changeList((list) => (id ? list.map((other) => (other.id === id ? saved : other)) : [...list, saved])),
  });
}

export function useDeleteAddress(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => deleteAddress(id),
    onSuccess: () => changeList((list) => list.filter((other) => other.id !== id)),
  });
}

/** The address chosen last, or else one in the area being browsed, or else the default. */
export function deliveryAddress(
  list: Address[],
  chosenId: string | null,
  pincode?: string | null,
): Address | undefined {
  return list.find(({ id }) => id === chosenId) ?? list.find((address) => address.pincode === pincode) ?? list[0];
}
