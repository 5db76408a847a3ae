import type { AddressValues } from '@/lib/addresses/form';
import { createDeviceStore } from './device-store';

/** An address that was typed and not saved. `id` is null for a new one. */
export const useAddressDraft = createDeviceStore<{ draft: { id: string | null; values: AddressValues } | null }>(
  'address-draft',
  { draft: null },
);
