import type { PaymentResult, PaymentStarted } from '@chicken-mutton/core';

export type GatewayVerdict = { status: 'captured'; providerPaymentId: string } | { status: 'failed'; reason: string };

export interface Refund {
  /** The same on every retry: give it to the provider as the idempotency key. */
  refundId: string;
  providerOrderId: string;
  providerPaymentId: string;
  amountPaise: number;
}

export interface PaymentGateway {
  createPayment(orderId: string, amountPaise: number): Promise<PaymentStarted>;
  /**
   * `result` may come from the customer's device, so verify it with the provider.
   * `pending` means that the provider has no outcome yet; the order keeps waiting.
   */
  confirm(result: PaymentResult): Promise<GatewayVerdict | { status: 'pending' }>;
  /** Called again until it resolves. */
  refund(refund: Refund): Promise<void>;
  /** Reads the provider's own call to POST /api/payments/callback. Gives null if its signature is wrong. */
  readCallback?(
    body: Buffer,
    headers: Record<string, string | string[] | undefined>,
  ): Promise<(GatewayVerdict & { providerOrderId: string }) | { status: 'ignored' } | null>;
}
