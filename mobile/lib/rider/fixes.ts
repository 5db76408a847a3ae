import { FIX_INTERVAL_MS, type LocationFix } from '@chicken-mutton/core';
import type { LocationObject } from 'expo-location';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { api } from '@/lib/api/client';
import { serverNow } from '@/lib/api/clock';
import { refusalOf } from '@/lib/api/errors';
import { liveSender } from '@/lib/live/connection';
import { accountToken } from '@/store/session';
import { riderFeed } from './queue';
import { carriedOrders } from './shift';

// A little under the interval, so that a fix which comes a moment early is not held back.
const SHORTEST_GAP_MS = FIX_INTERVAL_MS - 500;
const CLOCK_SLACK_MS = 2_000;

/** The position last shared, for the rider's own map. */
export const useOwnPosition = create<{ location?: LocationObject }>(() => ({}));

let lastOffered: number | undefined;
let lastSentAt = -Infinity;
let heldBack: ReturnType<typeof setTimeout> | undefined;

/**
 * A fix is stamped by the phone's clock or, on some Android phones, by the satellites', which the server's agrees with.
 * When the two differ, the right one is the nearer that does not put the fix in the future.
 */
function ageOf(timestamp: number): number {
  const ages = [Date.now() - timestamp, serverNow() - timestamp].filter((age) => age > -CLOCK_SLACK_MS);
  return ages.length > 0 ? Math.max(0, Math.round(Math.min(...ages))) : 0;
}

/** A fix that does not get through is dropped: the next is a few seconds away. */
async function sendFor(orderId: string, fix: LocationFix): Promise<void> {
  // In the background a socket can look open long after the system has cut it.
  const send = AppState.currentState === 'active' ? liveSender(accountToken()) : undefined;
  if (send) return send('rider.location', { orderId, ...fix });
  await api.post(`/orders/${orderId}/location`, fix, { timeout: FIX_INTERVAL_MS }).catch((error: unknown) => {
    // With no socket, this is how the app learns that the order has ended.
    if (refusalOf(error, 'invalid_move') ?? refusalOf(error, 'not_found')) riderFeed.refresh();
  });
}

async function send(location: LocationObject): Promise<void> {
  lastSentAt = Date.now();
  const orders = await carriedOrders();
  if (orders.length === 0) return;
  useOwnPosition.setState({ location });
  const { latitude: lat, longitude: lng, heading } = location.coords;
  // Unknown headings come as null, NaN or a negative number.
  const fix = { lat, lng, ageMs: ageOf(location.timestamp), ...(heading !== null && heading >= 0 && { heading }) };
  await Promise.all(orders.map(({ id }) => sendFor(id, fix)));
}

/** Shares a fix with every order being carried. Fixes may come often and from several sources; each goes at most once. */
export async function offerFix(location: LocationObject): Promise<void> {
  if (location.timestamp === lastOffered) return;
  lastOffered = location.timestamp;
  clearTimeout(heldBack);
  const sinceLast = Date.now() - lastSentAt;
  if (sinceLast < 0 || sinceLast >= SHORTEST_GAP_MS) return send(location);
  heldBack = setTimeout(() => void send(location), FIX_INTERVAL_MS - sinceLast);
}

/** For when the last order has ended: the next trip's first fix then goes at once. */
export function forgetFixes(): void {
  clearTimeout(heldBack);
  lastOffered = undefined;
  lastSentAt = -Infinity;
  useOwnPosition.setState({ location: undefined });
}
