import type { Menu, MenuMessage } from '@chicken-mutton/core';
import { COVERAGE_KEY } from '@/lib/coverage/hooks';
import { queryClient } from '@/lib/query-client';

export const menuKey = (kitchenId: string | null | undefined): unknown[] => ['menu', kitchenId];

/** Drops a request that is under way, whose reply may predate the change, and asks again. */
export async function refetchMenu(kitchenId: string): Promise<void> {
  const queryKey = menuKey(kitchenId);
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function changeCachedMenu(kitchenId: string, change: (menu: Menu) => Menu): void {
  const queryKey = menuKey(kitchenId);
  queryClient.setQueryData<Menu>(queryKey, (menu) => menu && change(menu));
  if (queryClient.isFetching({ queryKey })) void refetchMenu(kitchenId);
}

export function applyMenuMessage({ kitchenId, dish: changed }: MenuMessage): void {
  if (changed) {
    changeCachedMenu(kitchenId, (menu) => ({
      ...menu,
      dishes: menu.dishes.map((dish) => (dish.id === changed.id ? { ...dish, available: changed.available } : dish)),
    }));
  } else {
    void refetchMenu(kitchenId);
    void queryClient.invalidateQueries({ queryKey: COVERAGE_KEY });
  }
}
