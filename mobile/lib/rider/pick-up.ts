import type { Order } from '@chicken-mutton/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { LocationRefused, mayUseLocation } from '@/lib/device/position';
import { pause } from '@/lib/staff/coalesce';
import { DOUBLE_TAP_MS, moveInFeed } from '@/lib/staff/moves';
import { riderFeed } from './queue';

export function openTrip({ id }: Order): void {
  router.push({ pathname: '/rider/trip', params: { id } });
}

/** Fails with `LocationRefused` before anything is sent, since the customer could not follow the delivery. */
export function usePickUp(): UseMutationResult<void, Error, Order> {
  return useMutation({
    async mutationFn({ id }: Order) {
      if (!(await mayUseLocation())) throw new LocationRefused();
      await Promise.all([moveInFeed(riderFeed, id, { status: 'picked_up' }), pause(DOUBLE_TAP_MS)]);
    },
  });
}
