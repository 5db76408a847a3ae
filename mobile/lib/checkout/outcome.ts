import { isSameLine, setLineQty, wasCalledOff, type Cart, type Order } from '@chicken-mutton/core';
import { router } from 'expo-router';
import { fromHome } from '@/lib/navigation';
import { openTracking } from '@/lib/tracking/open';
import { useCart } from '@/store/cart';
import { useCheckoutChoices } from '@/store/checkout';
import { usePlacement, useProgress, type Setback } from '@/store/placement';
import { showToast } from '@/store/toast';

/** Opens tracking with only Home behind it. */
export function showTracking(orderId: string): void {
  fromHome(() => openTracking(orderId));
}

/** Takes out what was ordered. Anything added while the order was in doubt stays. */
export async function takeFromCart({ lines }: Order): Promise<void> {
  const without = (cart: Cart): Cart =>
    lines.reduce((rest, ordered) => {
      const held = rest.lines.find((line) => isSameLine(line, ordered));
      return held ? setLineQty(rest, held, held.qty - ordered.qty) : rest;
    }, cart);
  await Promise.all([
    useCart.save(without),
    useCheckoutChoices.save(({ typed }) => ({ typed: { ...typed, note: '' } })),
  ]);
}

function setbackOf({ paymentStatus, cancelReason, events }: Order, mayHavePaid: boolean): Setback {
  const money = mayHavePaid || paymentStatus === 'refunded' ? 'Anything you paid is refunded' : 'Nothing was charged';
  const after = `${money}, and your cart is as you left it.`;
  return events.at(-1)?.actorId === 'system'
    ? { tone: 'danger', title: 'Payment failed', message: [cancelReason, after].filter(Boolean).join(' ') }
    : { tone: 'neutral', title: 'Order cancelled', message: after };
}

/** Acts on the end of this device's unpaid order, wherever in the app the customer is by then. */
export async function concludePayment(order: Order, pathname: string): Promise<void> {
  const stored = usePlacement.getState().unpaid;
  const { payingFor, endedElsewhere } = useProgress.getState();
  const unpaid = stored ?? endedElsewhere;
  if (unpaid?.orderId !== order.id) return;
  const { orderId, openedPayment } = unpaid;
  const reachedKitchen = order.sentToKitchenAt !== null;
  const setback = reachedKitchen ? null : setbackOf(order, Boolean(openedPayment));
  useProgress.setState({ payingFor: null, endedElsewhere: null, setback });

  if (!reachedKitchen) {
    if (payingFor === orderId && pathname === '/track') router.replace('/checkout');
  } else if (pathname !== '/track') {
    if (pathname === '/checkout' || pathname === '/cart' || wasCalledOff(order.status)) showTracking(orderId);
    else showToast('Payment received. Your order has gone to the kitchen.');
  }

  if (!stored) return;
  // In this order, so that no other browser tab sees the smaller cart and takes the dishes out of it again.
  await Promise.all([usePlacement.save({ unpaid: null }), reachedKitchen && takeFromCart(order)]);
}
