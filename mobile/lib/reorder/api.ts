import type { Reorder } from '@chicken-mutton/core';
import { api } from '@/lib/api/client';

/** An order's lines on today's menu, that of the kitchen which serves `pincode`. */
export function fetchReorder(orderId: string, pincode: string | null | undefined): Promise<Reorder> {
  return api.post<Reorder>(`/orders/${orderId}/reorder`, { pincode: pincode ?? undefined });
}
