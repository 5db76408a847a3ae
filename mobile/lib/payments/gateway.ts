import type { PaymentResult, PaymentStarted, PaymentVerdict } from '@chicken-mutton/core';
import { api } from '@/lib/api/client';
import { refusalOf } from '@/lib/api/errors';
import { rememberOrder } from '@/lib/orders/cache';
import { orderToken } from '@/store/guest-orders';

/** The app's side of a payment. The server asks the provider and decides; no card or account detail passes here. */
export interface PaymentGateway {
  /** Safe to repeat: an order has one payment. */
  createPayment(orderId: string): Promise<PaymentStarted>;
  /** Null while the provider has no outcome. */
  confirm(result: PaymentResult & { orderId: string }): Promise<PaymentVerdict | null>;
}

function post<Reply>(orderId: string, path: string, body?: object): Promise<Reply> {
  return api.post(`/orders/${encodeURIComponent(orderId)}${path}`, body, { token: orderToken(orderId) });
}

export const paymentGateway: PaymentGateway = {
  async createPayment(orderId) {
    try {
      return await post(orderId, '/payments');
    } catch (error) {
      const order = refusalOf(error, 'payment_not_due')?.order;
      if (order) rememberOrder(order);
      throw error;
    }
  },

  async confirm({ orderId, ...result }) {
    try {
      const verdict = await post<PaymentVerdict>(orderId, '/payments/confirm', result);
      rememberOrder(verdict.order);
      return verdict;
    } catch (error) {
      if (refusalOf(error, 'payment_pending')) return null;
      throw error;
    }
  },
};
