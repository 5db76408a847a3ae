import type { Order } from '@chicken-mutton/core';
import type { ComponentProps } from 'react';
import type { DishPicture } from '@/components/menu/DishPicture';
import { useMenu } from '@/lib/menu/hooks';
import { useArea } from '@/store/area';

export type PicturedDish = ComponentProps<typeof DishPicture>['dish'];

/** Orders carry no pictures, so an order is shown by the first of its dishes that the area's menu still has. */
export function useOrderPicture(): (order: Order) => PicturedDish {
  const dishes = useMenu(useArea()?.browseKitchenId).data?.dishes ?? [];
  return ({ lines }) => {
    const [dish] = lines.flatMap((line) => dishes.filter(({ id, name }) => id === line.dishId || name === line.name));
    return dish ? { ...dish, available: true } : { category: lines[0]?.category ?? 'chicken' };
  };
}
