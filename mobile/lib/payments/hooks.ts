import { DAY_MS, LIVE_REFETCH_MS, type PaymentStarted, type PaymentVerdict } from '@chicken-mutton/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refusalOf } from '@/lib/api/errors';
import { usePlacement, type LeftPayment } from '@/store/placement';
import { paymentGateway } from './gateway';

const ASK_EVERY_MS = 5_000;

export function usePayment(orderId: string): UseQueryResult<PaymentStarted> {
  return useQuery({
    queryKey: ['payment', orderId],
    queryFn: () => paymentGateway.createPayment(orderId),
    staleTime: Infinity,
  });
}

/** Keeps asking how a payment on the gateway's own page went, in case the provider never calls the server. */
export function usePaymentVerdict(orderId: string, providerOrderId?: string): UseQueryResult<PaymentVerdict | null> {
  return useQuery({
    queryKey: ['payment-verdict', orderId],
    queryFn: providerOrderId ? () => paymentGateway.confirm({ orderId, providerOrderId }) : skipToken,
    refetchInterval: ASK_EVERY_MS,
  });
}

/**
 * A capture that the server has not heard of is refunded once it asks the provider. So this has it ask at each start
 * and return to the app, until there is an outcome, or there is still none a day later.
 */
export function useLeftPaymentCheck({ orderId, providerOrderId, leftAt }: LeftPayment): void {
  const { data, error, dataUpdatedAt } = useQuery({
    queryKey: ['left-payment', orderId],
    queryFn: () => paymentGateway.confirm({ orderId, providerOrderId }),
    refetchInterval: ({ state }) => (state.error ? LIVE_REFETCH_MS : false),
  });
  const over = Boolean(data ?? refusalOf(error, 'not_found')) || dataUpdatedAt - leftAt > DAY_MS;
  useEffect(() => {
    if (!over) return;
    usePlacement.setState(({ leftPayments }) => ({
      leftPayments: leftPayments.filter((payment) => payment.orderId !== orderId),
    }));
  }, [over, orderId]);
}
