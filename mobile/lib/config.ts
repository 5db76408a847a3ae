import type { AppConfig } from '@chicken-mutton/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api/client';

/** What this server offers: its mode, payment methods, sign-in channels, support contact and map. */
export function useConfig(): UseQueryResult<AppConfig> {
  return useQuery({
    queryKey: ['config'],
    queryFn: () => api.get<AppConfig>('/config', { token: null }),
    staleTime: 60_000,
    meta: { persist: true, public: true },
  });
}

/** False on a server that can send no sign-in codes, where only staff have accounts. */
export function useAccountsOffered(): boolean {
  return useConfig().data?.signInChannels.length !== 0;
}
