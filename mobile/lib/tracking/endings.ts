import { wasCalledOff, type Order } from '@chicken-mutton/core';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { knownOrder } from '@/lib/orders/cache';
import { useKnownOrders } from '@/lib/orders/hooks';
import { noteEndingSeen, useSeenEndings } from '@/store/seen-endings';

/** Checkout itself tells of an order that was never paid. */
const isBadNews = (order: Order): boolean => wasCalledOff(order.status) && order.sentToKitchenAt !== null;

/** Orders that were called off without the customer having looked since, perhaps while the app was closed. */
export function useUnseenEndings(): Order[] {
  const orders = useKnownOrders(isBadNews);
  const seen = useSeenEndings(({ orderIds }) => orderIds);
  return useSeenEndings.useLoaded() ? orders.filter(({ id }) => !seen.includes(id)) : [];
}

/** An ending counts as seen when the customer leaves its screen, which may till then have been open in a pocket. */
export function useNoteEndingSeen(orderId: string): void {
  useFocusEffect(
    useCallback(
      () => () => {
        const order = knownOrder(orderId);
        if (order && isBadNews(order)) noteEndingSeen(orderId);
      },
      [orderId],
    ),
  );
}
