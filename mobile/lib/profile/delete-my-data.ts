import { api } from '@/lib/api/client';
import { DeviceProblem, refusalOf } from '@/lib/api/errors';
import { forgetDevice } from '@/lib/forget-device';
import { useGuestOrders } from '@/store/guest-orders';
import { usePlacement } from '@/store/placement';
import { accountToken } from '@/store/session';

const ORDER_IN_DOUBT = 'We are still checking whether your last order reached us. Try again once you are online.';

async function deleteGuestData(orderId: string, token: string): Promise<void> {
  try {
    await api.delete(`/orders/${orderId}/personal-data`, { token });
  } catch (error) {
    // The token dies with the data, so it was deleted before.
    if (!refusalOf(error, 'not_found')) throw error;
  }
}

/**
 * Deletes the data of every guest order placed from this device, then the account if there is one. The device
 * forgets only once the server has, so a failure leaves it able to try again.
 */
export async function deleteMyData(): Promise<void> {
  await usePlacement.load();
  // An order that got no answer may exist, and its key on this device is the only way to reach it.
  if (usePlacement.getState().unanswered) throw new DeviceProblem(ORDER_IN_DOUBT);

  for (const [orderId, token] of Object.entries(useGuestOrders.getState().tokens)) {
    await deleteGuestData(orderId, token);
  }
  if (accountToken()) await api.delete('/me');
  await forgetDevice('Your data has been deleted.');
}
