import type { CartLine, PlacedOrder, PlaceOrder } from '@chicken-mutton/core';
import { randomUUID } from 'expo-crypto';
import { api } from '@/lib/api/client';
import { Refusal } from '@/lib/api/errors';
import { useForgetting } from '@/lib/forget-device';
import { rememberOrder } from '@/lib/orders/cache';
import { rememberGuestOrder } from '@/store/guest-orders';
import { NO_PROGRESS, usePlacement, useProgress, type Setback, type UnansweredOrder } from '@/store/placement';
import { accountToken } from '@/store/session';
import { showTracking, takeFromCart } from './outcome';

/** After this long the customer may have eaten elsewhere, so an unanswered order is looked for but no longer placed. */
const STILL_WANTED_MS = 10 * 60_000;
/** The total is only a guard, so a repeat with one that no order can have finds an earlier order and makes none. */
const IMPOSSIBLE_TOTAL = Number.MAX_SAFE_INTEGER;

const NEVER_ARRIVED: Setback = {
  tone: 'neutral',
  title: 'Your earlier order never reached us',
  message: 'Nothing was ordered or charged. Place it again if you still want it.',
};

/** False once another browser tab has stored the answer, or the device has been signed out. */
const isCurrent = ({ key }: UnansweredOrder): boolean => usePlacement.getState().unanswered?.key === key;

async function accept({ order, guestToken }: PlacedOrder, atCheckout: boolean): Promise<void> {
  if (guestToken) await rememberGuestOrder(order.id, guestToken);
  rememberOrder(order);

  if (order.paymentMethod === 'cod') {
    showTracking(order.id);
    await Promise.all([usePlacement.save({ unanswered: null }), takeFromCart(order)]);
    return;
  }
  if (atCheckout) useProgress.setState({ payingFor: order.id });
  else showTracking(order.id);
  await usePlacement.save({ unanswered: null, unpaid: { orderId: order.id } });
}

/** The server looks for the key before judging an order, so its refusal proves that there is none. A throttle does not. */
function provesNoOrder(error: unknown, firstSend: boolean): boolean {
  return error instanceof Refusal && error.status < 500 && (firstSend || error.status !== 429);
}

async function send(unanswered: UnansweredOrder, firstSend: boolean, atCheckout: boolean): Promise<void> {
  const { key, request, byGuest, sentAt } = unanswered;
  const stillWanted = Math.abs(Date.now() - sentAt) < STILL_WANTED_MS;
  const forgettings = useForgetting.getState().count;
  const signedOut = (): boolean => useForgetting.getState().count !== forgettings;
  try {
    const placed = await api.post<PlacedOrder>(
      '/orders',
      stillWanted ? request : { ...request, expectedTotalPaise: IMPOSSIBLE_TOTAL },
      { headers: { 'Idempotency-Key': key }, token: byGuest ? null : accountToken() },
    );
    if (isCurrent(unanswered)) await accept(placed, atCheckout);
    else if (!signedOut() && atCheckout && placed.order.paymentMethod === 'cod') showTracking(placed.order.id);
  } catch (error) {
    if (signedOut()) return;
    if (!provesNoOrder(error, firstSend)) return useProgress.setState(({ silences }) => ({ silences: silences + 1 }));
    useProgress.setState({ setback: stillWanted ? { error } : NEVER_ARRIVED });
    if (isCurrent(unanswered)) usePlacement.setState({ unanswered: null });
  }
}

/** Stores the request with a new key, then sends it. Does nothing while another order is under way. */
export async function placeOrder(request: PlaceOrder, lines: CartLine[]): Promise<void> {
  const { unanswered: earlier, unpaid } = usePlacement.getState();
  if (earlier || unpaid || useProgress.getState().sending) return;
  useProgress.setState({ ...NO_PROGRESS, sending: 'first' });
  try {
    const unanswered = { key: randomUUID(), request, lines, byGuest: accountToken() === null, sentAt: Date.now() };
    await usePlacement.save({ unanswered });
    await send(unanswered, true, true);
  } catch (error) {
    // The device could not store it, so it was not sent.
    usePlacement.setState({ unanswered: null });
    useProgress.setState({ setback: { error } });
  } finally {
    useProgress.setState({ sending: null });
  }
}

/** Sends the unanswered order again under its key. */
export async function resendOrder(atCheckout: boolean): Promise<void> {
  const { unanswered } = usePlacement.getState();
  if (!unanswered || useProgress.getState().sending) return;
  useProgress.setState({ sending: 'again' });
  await send(unanswered, false, atCheckout);
  useProgress.setState({ sending: null });
}
