import type { Coverage } from '@chicken-mutton/core';
import { createDeviceStore } from './device-store';

export interface Area extends Coverage {
  /** Found from the device's position: the nearest PIN code that is known, which need not be the customer's own. */
  guessed?: boolean;
}

export const useAreaStore = createDeviceStore<{ area: Area | null }>('area', { area: null });

/** Where the customer wants delivery, as last checked. It may be outside every service area. */
export function useArea(): Area | null {
  return useAreaStore((state) => state.area);
}

/** The PIN code that a new address starts from. A guess would pass for the customer's word, so it is left blank. */
export function statedPincode(area: Area | null): string | null | undefined {
  return area?.guessed ? '' : area?.pincode;
}

export function setArea(area: Area): void {
  useAreaStore.setState({ area });
}
