import type { SignedIn, User } from '@chicken-mutton/core';
import { api } from '@/lib/api/client';
import { forgetDevice } from '@/lib/forget-device';
import { HOME_OF, startAfreshAt } from '@/lib/navigation';
import { queryClient } from '@/lib/query-client';
import { accountToken, updateUser, useAccount } from '@/store/session';

/** Keeps the token and opens the role's main screen with the history cleared. A guest's cart and orders stay. */
export async function beginSession(account: SignedIn): Promise<void> {
  queryClient.removeQueries({ predicate: (query) => !query.meta?.public });
  // If the token cannot be stored, the store says so and the session lasts until the app closes.
  await useAccount.save({ account }).catch(() => undefined);
  await startAfreshAt(HOME_OF[account.user.role]);
}

/** Works offline too: the device forgets first, and the server is told if it can be reached. */
export async function signOut(): Promise<void> {
  const token = accountToken();
  await forgetDevice();
  if (token) void api.post('/auth/sign-out', {}, { token }).catch(() => undefined);
}

/** Picks up a changed profile, and signs out if the token has died. Being offline changes nothing. */
export async function checkSession(): Promise<void> {
  if (accountToken()) await api.get<User>('/me').then(updateUser, () => undefined);
}
