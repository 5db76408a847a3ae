import type { PaymentMethod, PortionName } from '@chicken-mutton/core';

export const PORTION_LABELS: Record<PortionName, string> = { half: 'Half', full: 'Full' };

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Credit or debit card',
  upi: 'UPI',
  netbanking: 'Net banking',
  wallet: 'Wallet',
  cod: 'Cash on delivery',
};
