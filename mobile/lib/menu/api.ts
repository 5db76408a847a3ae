import type { Dish, Kitchen, Menu } from '@chicken-mutton/core';
import { api } from '@/lib/api/client';

/** The platform's HTTP cache revalidates this by ETag, so an unchanged menu is not sent again. */
export function fetchMenu(kitchenId: string): Promise<Menu> {
  return api.get(`/kitchens/${encodeURIComponent(kitchenId)}/menu`, { token: null });
}

export function saveDishAvailable(dishId: string, available: boolean): Promise<Dish> {
  return api.patch(`/dishes/${encodeURIComponent(dishId)}`, { available });
}

export function saveKitchenOpen(open: boolean): Promise<Kitchen> {
  return api.patch('/kitchen', { open });
}
