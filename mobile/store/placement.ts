import type { CartLine, PlaceOrder } from '@chicken-mutton/core';
import { create } from 'zustand';
import { createDeviceStore } from './device-store';

/** A request that may or may not have become an order. */
export interface UnansweredOrder {
  key: string;
  request: PlaceOrder;
  lines: CartLine[];
  /** A guest who signs in meanwhile must still repeat it as a guest, or it would be a new order. */
  byGuest: boolean;
  sentAt: number;
}

export interface UnpaidOrder {
  orderId: string;
  /** The `providerOrderId`, once the customer has been sent to the gateway's own page. */
  openedPayment?: string;
}

interface Placement {
  unanswered: UnansweredOrder | null;
  unpaid: UnpaidOrder | null;
}

/** The order that this device's cart is becoming. While one is unanswered or unpaid, Checkout cannot start another. */
export const usePlacement = createDeviceStore<Placement>('placement', { unanswered: null, unpaid: null });

/** Why the last try did not end with an order at the kitchen. */
export type Setback = { error: unknown } | { title: string; message: string; tone: 'danger' | 'neutral' };

interface Progress {
  sending: 'first' | 'again' | null;
  /** Sends of the unanswered order that got no answer. */
  silences: number;
  setback: Setback | null;
  /** The order whose payment sheet is open. */
  payingFor: string | null;
  /** An unpaid order whose end another browser tab has stored, and this one has yet to show. */
  endedElsewhere: UnpaidOrder | null;
}

export const NO_PROGRESS: Progress = {
  sending: null,
  silences: 0,
  setback: null,
  payingFor: null,
  endedElsewhere: null,
};

export const useProgress = create<Progress>(() => NO_PROGRESS);

/** The browser tab that sent an order waits for its answer, so the others start at the longest backoff. */
const HEAD_START_SILENCES = 4;

usePlacement.onOtherTab(({ unanswered, unpaid }, previous) => {
  if (unanswered && !previous.unanswered) useProgress.setState({ silences: HEAD_START_SILENCES, setback: null });
  if (previous.unpaid && !unpaid) useProgress.setState({ endedElsewhere: previous.unpaid });
});

export function clearSetback(): void {
  useProgress.setState({ setback: null });
}

export function showPaymentSheet(orderId: string | null): void {
  useProgress.setState({ payingFor: orderId });
}

/** True while an order is unanswered or unpaid. */
export function useOrderUnderWay(): boolean {
  return usePlacement(({ unanswered, unpaid }) => unanswered !== null || unpaid !== null);
}
