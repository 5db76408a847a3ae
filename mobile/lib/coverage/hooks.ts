import type { Coverage, Menu } from '@chicken-mutton/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '@/lib/query-client';
import { setArea, useArea } from '@/store/area';
import { fetchCoverage } from './api';

/** Invalidate this when a kitchen opens or closes. */
export const COVERAGE_KEY = ['coverage'];

/** Coverage of a tidy 6-digit PIN code; idle without one. */
export function useCoverage(pincode: string | null | undefined): UseQueryResult<Coverage> {
  return useQuery({
    queryKey: [...COVERAGE_KEY, pincode],
    queryFn: pincode ? () => fetchCoverage({ pincode }) : skipToken,
  });
}

/** Keeps the chosen area's opening, fee and minimum current. Mounted once, by the app shell. */
export function useAreaRefresh(): void {
  const { pincode, guessed } = useArea() ?? {};
  const { data, isFetchedAfterMount } = useCoverage(pincode);
  useEffect(() => {
    if (data && isFetchedAfterMount) setArea({ ...data, guessed });
  }, [data, isFetchedAfterMount, guessed]);
}

/** Opening hours begin and end without an event. The menu is polled, so it hears first and has the area follow. */
export function useOpeningRefresh(area: Coverage | null, menu: Menu | undefined): void {
  const behind = area?.kitchenId && menu ? menu.kitchen.takingOrders !== area.served : false;
  useEffect(() => {
    if (behind) void queryClient.invalidateQueries({ queryKey: COVERAGE_KEY });
  }, [behind]);
}
