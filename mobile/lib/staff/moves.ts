import type { Order, StatusChange } from '@chicken-mutton/core';
import { refusalOf } from '@/lib/api/errors';
import { moveOrder } from '@/lib/orders/api';
import type { OrderFeed } from './order-feed';

/** How long a tapped card stays put, so that the second half of a double tap cannot land on the next order. */
export const DOUBLE_TAP_MS = 400;

/** Makes a move and tells the feed where the order stands, also when the move is refused. */
export async function moveInFeed(feed: OrderFeed<unknown>, orderId: string, change: StatusChange): Promise<Order> {
  try {
    const order = await moveOrder(orderId, change);
    feed.tell(order);
    return order;
  } catch (error) {
    const standing = refusalOf(error)?.order;
    if (standing) feed.tell(standing);
    else feed.refresh();
    throw error;
  }
}
