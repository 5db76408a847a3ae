import type { Coverage } from '@chicken-mutton/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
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
  const { data, isFetchedAfterMount } = useCoverage(useArea()?.pincode);
  useEffect(() => {
    if (data && isFetchedAfterMount) setArea(data);
  }, [data, isFetchedAfterMount]);
}
