import type { Order, OrderStatus } from '@chicken-mutton/core';
import { useMemo } from 'react';
import { create } from 'zustand';
import { errorText } from '@/lib/api/errors';
import { pause } from '@/lib/staff/coalesce';
import { DOUBLE_TAP_MS, moveInFeed } from '@/lib/staff/moves';
import { showToast } from '@/store/toast';
import { intoLanes, type Lane } from './lanes';
import { kitchenFeed } from './queue';

/** Orders whose step is being sent, each as it stood when it was tapped. */
const useMoving = create<{ orders: Order[] }>(() => ({ orders: [] }));

export function useIsMoving(orderId: string): boolean {
  return useMoving(({ orders }) => orders.some(({ id }) => id === orderId));
}

/** A move that needs no dialog. */
export async function takeStep(order: Order, status: OrderStatus): Promise<void> {
  useMoving.setState(({ orders }) => ({ orders: [...orders, order] }));
  const sent = moveInFeed(kitchenFeed, order.id, { status }).catch((error: unknown) =>
    showToast(`Order #${order.number}: ${errorText(error)}`, 'danger'),
  );
  await Promise.all([sent, pause(DOUBLE_TAP_MS)]);
  useMoving.setState(({ orders }) => ({ orders: orders.filter((other) => other !== order) }));
}

export function useLanes(orders: Order[]): Lane[] {
  const moving = useMoving((state) => state.orders);
  return useMemo(
    () => intoLanes(orders.map((order) => moving.find(({ id }) => id === order.id) ?? order)),
    [orders, moving],
  );
}
