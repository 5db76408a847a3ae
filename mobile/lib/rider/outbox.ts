import type { ErrorReply, Order } from '@chicken-mutton/core';
import { useEffect } from 'react';
import { create } from 'zustand';
import { isTransient, refusalOf } from '@/lib/api/errors';
import { useOnline } from '@/lib/api/online';
import { confirmCashCollected, moveOrder } from '@/lib/orders/api';
import { joined, takeOutboxBack, useOutbox, type DoorstepAction } from '@/store/rider-outbox';
import { accountToken } from '@/store/session';
import { postNotice } from '@/store/staff-notices';
import { explainCancellation, riderFeed } from './queue';

const RETRY_MS = 5_000;
// With a good signal the outbox empties sooner than this, and the rider never hears of it.
const SLOW_AFTER_MS = 1_000;

const useSending = create(() => ({ busy: false, stalled: false }));
const NOTHING: DoorstepAction[] = [];

// The store reports a failed write. Sending carries on from memory, and is safe to repeat.
const carryOn = (): void => undefined;

function remove(unwanted: (action: DoorstepAction) => boolean): void {
  useOutbox.setState(({ actions }) => ({ actions: actions.filter((action) => !unwanted(action)) }));
}

function giveUp({ orderId, number, kind }: DoorstepAction, { order, message }: ErrorReply): void {
  if (order?.status === 'cancelled') explainCancellation(order, kind === 'cash');
  else postNotice({ orderId, title: `Order #${number} could not be updated`, message });
  if (order) riderFeed.tell(order);
  riderFeed.refresh();
  remove((action) => action.orderId === orderId);
}

/** False if the action is still to be sent. */
async function send(action: DoorstepAction): Promise<boolean> {
  const { orderId, kind } = action;
  try {
    riderFeed.tell(await (kind === 'cash' ? confirmCashCollected(orderId) : moveOrder(orderId, { status: kind })));
    remove((other) => other.orderId === orderId && other.kind === kind);
  } catch (error) {
    const refusal = refusalOf(error);
    if (!refusal || isTransient(error) || refusal.code === 'signed_out') return false;
    giveUp(action, refusal);
  }
  return true;
}

/** Sends what is waiting, in order, stopping at the first action that gets no answer. */
export async function sendOutbox(): Promise<void> {
  await useOutbox.load();
  const next = (): DoorstepAction | undefined => useOutbox.getState().actions[0];
  if (useSending.getState().busy || !accountToken() || !next()) return;
  useSending.setState({ busy: true });
  const slow = setTimeout(() => useSending.setState({ stalled: true }), SLOW_AFTER_MS);
  let action = next();
  while (action && (await send(action))) action = next();
  clearTimeout(slow);
  useSending.setState({ busy: false, stalled: Boolean(next()) });
}

/** Stores the action before sending it, so that neither a dead spot nor a restart can lose it. */
export async function confirmAtDoor({ id: orderId, number }: Order, kind: DoorstepAction['kind']): Promise<void> {
  await useOutbox.save(({ actions }) => ({ actions: joined(actions, [{ orderId, number, kind }]) })).catch(carryOn);
  sendOutbox().catch(carryOn);
}

/** Keeps trying while mounted, and at once when the server is back. */
export function useOutboxSender(): void {
  const online = useOnline();
  useEffect(() => {
    const attempt = (): void => void takeOutboxBack().catch(carryOn).then(sendOutbox).catch(carryOn);
    attempt();
    const timer = setInterval(attempt, RETRY_MS);
    return () => clearInterval(timer);
  }, [online]);
}

/** The actions that are held up, if any. */
export function useUnsent(): DoorstepAction[] {
  const stalled = useSending((state) => state.stalled);
  return useOutbox(({ actions }) => (stalled ? actions : NOTHING));
}
