import type { RiderLocation } from '@chicken-mutton/core';
import { useEffect } from 'react';
import { LONGEST_TRAIL } from './ride';

const trails = new Map<string, RiderLocation[]>();

/** The fixes that this run of the app has seen for an order, oldest first. */
export function trailOf(orderId: string): RiderLocation[] {
  return trails.get(orderId) ?? [];
}

/** Collects an order's fixes, in memory only, so that a map opened in mid-ride shows the way so far. */
export function useCollectTrail(orderId: string, fix: RiderLocation | null | undefined): void {
  useEffect(() => {
    if (fix) trails.set(orderId, [...trailOf(orderId).slice(1 - LONGEST_TRAIL), fix]);
  }, [orderId, fix]);
  useEffect(() => () => void trails.delete(orderId), [orderId]);
}
