import { itemCount, type CartLine, type Order, type PaymentMethod, type PortionName } from '@chicken-mutton/core';

export const PORTION_LABELS: Record<PortionName, string> = { half: 'Half', full: 'Full' };

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Credit or debit card',
  upi: 'UPI',
  netbanking: 'Net banking',
  wallet: 'Wallet',
  cod: 'Cash on delivery',
};

/** "UPI · Refunded" */
export function paymentLine({ paymentMethod, paymentStatus, refundedAt }: Order): string {
  const state = {
    pending: 'Not paid yet',
    paid: 'Paid',
    failed: 'Not charged',
    refunded: refundedAt ? 'Refunded' : 'Refund on its way',
    cod_due: 'Pay at the door',
    cod_collected: 'Paid',
  }[paymentStatus];
  return `${PAYMENT_METHOD_LABELS[paymentMethod]} · ${state}`;
}

/** "1 item" or "3 items". */
export function itemsText(lines: readonly CartLine[]): string {
  const count = itemCount(lines);
  return `${count} ${count === 1 ? 'item' : 'items'}`;
}

/** "Butter Chicken (Half)" */
export function portionOfDish({ name, portion }: { name: string; portion: PortionName }): string {
  return `${name} (${PORTION_LABELS[portion]})`;
}

/** "2 × Butter Chicken (Half), 1 × Mutton Nihari (Full)" */
export function linesInBrief({ lines }: Order): string {
  return lines.map((line) => `${line.qty}\u00a0×\u00a0${portionOfDish(line)}`).join(', ');
}
