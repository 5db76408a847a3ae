import type { PaymentStarted, PaymentVerdict } from '@chicken-mutton/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { paymentGateway } from './gateway';

const ASK_EVERY_MS = 5_000;

export function usePayment(orderId: string): UseQueryResult<PaymentStarted> {
  return useQuery({
    queryKey: ['payment', orderId],
    queryFn: () => paymentGateway.createPayment(orderId),
    // Asked once each time the sheet opens, since the server then checks that the order can still be cooked.
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Keeps asking how a payment on the gateway's own page went. The server asks too, but too rarely for someone waiting. */
export function usePaymentVerdict(orderId: string, providerOrderId?: string): UseQueryResult<PaymentVerdict | null> {
  return useQuery({
    queryKey: ['payment-verdict', orderId],
    queryFn: providerOrderId ? () => paymentGateway.confirm({ orderId, providerOrderId }) : skipToken,
    refetchInterval: ASK_EVERY_MS,
  });
}
