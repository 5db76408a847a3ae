import { createDeviceStore } from './device-store';

export interface DoorstepAction {
  orderId: string;
  number: number;
  kind: 'cash' | 'delivered';
}

/** What the rider has confirmed and the server has not yet answered, oldest first. */
export const useOutbox = createDeviceStore<{ actions: DoorstepAction[] }>('rider-outbox', { actions: [] });

export function holds(actions: DoorstepAction[], orderId: string, kind: DoorstepAction['kind']): boolean {
  return actions.some((action) => action.orderId === orderId && action.kind === kind);
}
