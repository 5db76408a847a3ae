import type { Coverage } from '@chicken-mutton/core';
import { createDeviceStore } from './device-store';

export const useAreaStore = createDeviceStore<{ area: Coverage | null }>('area', { area: null });

/** Where the customer wants delivery, as last checked. It may be outside every service area. */
export function useArea(): Coverage | null {
  return useAreaStore((state) => state.area);
}

export function setArea(area: Coverage): void {
  useAreaStore.setState({ area });
}
