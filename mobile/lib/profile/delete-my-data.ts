import { api } from '@/lib/api/client';
import { DeviceProblem, isUnreachable, refusalOf } from '@/lib/api/errors';
import { DATA_DELETED, forgetDevice } from '@/lib/forget-device';
import { useGuestOrders } from '@/store/guest-orders';
import { usePlacement } from '@/store/placement';
import { accountToken, useAccount } from '@/store/session';

const ORDER_IN_DOUBT = 'We are still checking whether your last order reached us. Try again once you are online.';
const NO_ANSWER = 'We did not hear back, so your account may already be deleted. Try again to make sure.';

async function deleteGuestData(orderId: string, token: string): Promise<void> {
  try {
    await api.delete(`/orders/${orderId}/personal-data`, { token });
  } catch (error) {
    // The token dies with the data, so it was deleted before.
    if (!refusalOf(error, 'not_found')) throw error;
  }
}

/** The token dies with the account, so after a lost reply only the note kept here can tell what a 401 means. */
async function deleteAccount(): Promise<void> {
  // A full device must not stop anyone from deleting their data.
  await useAccount.save({ deletionSentAt: Date.now() }).catch(() => undefined);
  try {
    await api.delete('/me');
  } catch (error) {
    if (isUnreachable(error)) throw new DeviceProblem(NO_ANSWER);
    if (!refusalOf(error, 'signed_out')) throw error;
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

  const signedIn = accountToken() !== null;
  for (const [orderId, token] of Object.entries(useGuestOrders.getState().tokens)) {
    await deleteGuestData(orderId, token);
  }
  if (accountToken()) await deleteAccount();
  // A 401 has made the device forget already.
  if (!signedIn || accountToken()) await forgetDevice(DATA_DELETED);
}
