import type { MenuMessage, RiderLocation, StatusMessage } from '@chicken-mutton/core';

export type Announcement =
  /** `kitchenId` is null while staff may not see the order. */
  | { type: 'order'; kitchenId: string | null; message: StatusMessage }
  | { type: 'rider'; message: Omit<RiderLocation, 'riderId'> }
  | { type: 'menu'; message: MenuMessage }
  /** Ends every socket in a room. */
  | { type: 'disconnect'; room: string };

export const rooms = {
  order: (orderId: string): string => `order:${orderId}`,
  staff: (kitchenId: string): string => `staff:${kitchenId}`,
  menu: (kitchenId: string): string => `menu:${kitchenId}`,
  user: (userId: string): string => `user:${userId}`,
  session: (tokenHash: string): string => `session:${tokenHash}`,
  guest: (orderId: string): string => `guest:${orderId}`,
};
