import { createDeviceStore } from './device-store';
import { accountToken, useAccount } from './session';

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

/** The outboxes of riders who were signed out before they were sent, by rider. */
const useSetAside = createDeviceStore<{ byRider: Record<string, DoorstepAction[]> }>(
  'rider-outboxes',
  { byRider: {} },
  { lasting: true },
);

export function joined(earlier: DoorstepAction[], later: DoorstepAction[]): DoorstepAction[] {
  return [...earlier, ...later.filter(({ orderId, kind }) => !holds(earlier, orderId, kind))];
}

/** Call it just before the device is emptied. */
export async function setOutboxAside(riderId: string): Promise<void> {
  const { actions } = await useOutbox.snapshot();
  if (actions.length === 0) return;
  await useSetAside.save(({ byRider }) => ({
    byRider: { ...byRider, [riderId]: joined(byRider[riderId] ?? [], actions) },
  }));
}

/** Copies before it deletes, so that being killed in between loses nothing. */
export async function takeOutboxBack(): Promise<void> {
  await Promise.all([useSetAside.load(), useOutbox.load()]);
  const { account } = useAccount.getState();
  const actions = account && useSetAside.getState().byRider[account.user.id];
  if (!actions) return;
  // The rider may be signed out again at any await.
  const stillHere = (): boolean => accountToken() === account.token;
  await useOutbox.save((outbox) => (stillHere() ? { actions: joined(actions, outbox.actions) } : outbox));
  await useSetAside.save((aside) => {
    const { [account.user.id]: _taken, ...byRider } = aside.byRider;
    return stillHere() ? { byRider } : aside;
  });
}
