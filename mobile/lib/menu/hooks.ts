import { LIVE_REFETCH_MS, type Menu } from '@chicken-mutton/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useLive } from '@/lib/live/hooks';
import { useSession } from '@/store/session';
import { fetchMenu } from './api';
import { applyMenuMessage, menuKey, refetchMenu } from './cache';

/** A kitchen's menu, kept on the device and kept current. Idle without an id. For use inside a screen. */
export function useMenu(kitchenId: string | null | undefined): UseQueryResult<Menu> {
  const inFront = useIsFocused();
  // A socket watches one menu at a time, so the screen in front claims it.
  const watched = (inFront && kitchenId) || undefined;

  useLive({
    token: useSession().token,
    enabled: Boolean(kitchenId),
    topic: watched,
    onConnect(send) {
      if (watched) send('menu.watch', { kitchenId: watched }, () => void refetchMenu(watched));
    },
    on: { menu: (message) => message.kitchenId === watched && applyMenuMessage(message) },
  });

  return useQuery({
    queryKey: menuKey(kitchenId),
    queryFn: kitchenId ? () => fetchMenu(kitchenId) : skipToken,
    meta: { persist: true, public: true },
    refetchInterval: inFront && LIVE_REFETCH_MS,
  });
}
