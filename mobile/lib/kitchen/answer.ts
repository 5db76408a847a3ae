import { STATUS_LABELS, type Order, type StatusChange } from '@chicken-mutton/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { errorText } from '@/lib/api/errors';
import { moveInFeed } from '@/lib/staff/moves';
import { showToast } from '@/store/toast';
import { kitchenFeed } from './queue';

interface Answering {
  send(change: StatusChange): void;
  busy: boolean;
  error?: string;
}

function overtakenText(number: number, latest: Order | undefined): string {
  if (!latest) return `Order #${number} was cancelled or answered on another device.`;
  if (latest.status === 'cancelled') return `Order #${number} was cancelled.`;
  const answer = STATUS_LABELS[latest.status === 'rejected' ? 'rejected' : 'accepted'].toLowerCase();
  return `Order #${number} has already been ${answer}.`;
}

/** Accepts or rejects a placed order. `onDone` is also called, with a word of why, if someone else gets there first. */
export function useAnswer({ id, number }: Order, onDone: () => void): Answering {
  const latest = kitchenFeed.useData().data?.orders.find((order) => order.id === id);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (change: StatusChange) => moveInFeed(kitchenFeed, id, change),
  });

  const overtaken = latest?.status !== 'placed' && !isPending && !isSuccess ? overtakenText(number, latest) : undefined;
  useEffect(() => {
    if (overtaken) showToast(overtaken);
    if (overtaken || isSuccess) onDone();
  }, [overtaken, isSuccess, onDone]);

  return { send: mutate, busy: isPending, error: error ? errorText(error) : undefined };
}
