import { createDeviceStore } from './device-store';

const MOST_KEPT = 200;

/** The rejected and cancelled orders whose tracking screen the customer has seen, oldest first. */
export const useSeenEndings = createDeviceStore<{ orderIds: string[] }>('seen-endings', { orderIds: [] });

export function noteEndingSeen(orderId: string): void {
  const { orderIds } = useSeenEndings.getState();
  if (!orderIds.includes(orderId)) useSeenEndings.setState({ orderIds: [...orderIds, orderId].slice(-MOST_KEPT) });
}
