import type { Order } from '@chicken-mutton/core';
import { isTransient } from '@/lib/api/errors';
import { fetchOrder } from '@/lib/orders/api';
import { queryClient } from '@/lib/query-client';

/** Finds out how an order ended, trying until the server answers, and calls back if it was cancelled. */
export function whenCancelled(orderId: string, explain: (order: Order) => void): void {
  queryClient
    .fetchQuery({
      queryKey: ['lost-order', orderId],
      queryFn: () => fetchOrder(orderId),
      retry: (_failures, error) => isTransient(error),
      gcTime: 0,
    })
    .then(
      (order) => order.status === 'cancelled' && explain(order),
      () => undefined,
    );
}
