import type { SignedIn, User } from '@chicken-mutton/core';
import { api } from '@/lib/api/client';
import { forgetDevice } from '@/lib/forget-device';
import { HOME_OF, startAfreshAt } from '@/lib/navigation';
import { queryClient } from '@/lib/query-client';
import { accountToken, updateUser, useAccount } from '@/store/session';

// Well past the request's own timeout.
const DELETION_SETTLES_MS = 60_000;

const dropPrivateQueries = (): void => queryClient.removeQueries({ predicate: (query) => !query.meta?.public });

useAccount.onOtherTab(({ account }, previous) => {
  if (account?.token === previous.account?.token) return;
  dropPrivateQueries();
  if (account) void startAfreshAt(HOME_OF[account.user.role]);
});

/** Keeps the token and opens the role's main screen with the history cleared. A guest's cart and orders stay. */
export async function beginSession(account: SignedIn): Promise<void> {
  dropPrivateQueries();
  // If the token cannot be stored, the store says so and the session lasts until the app closes.
  await useAccount.save({ account }).catch(() => undefined);
  await startAfreshAt(HOME_OF[account.user.role]);
}

/** Works offline too: the device forgets first, and the server is told if it can be reached. */
export async function signOut(): Promise<void> {
  const token = accountToken();
  const forgotten = forgetDevice();
  if (token) void api.post('/auth/sign-out', {}, { token }).catch(() => undefined);
  await forgotten;
}

/** Picks up a changed profile, and signs out if the token has died. Being offline changes nothing. */
export async function checkSession(): Promise<void> {
  const user = accountToken() && (await api.get<User>('/me').catch(() => undefined));
  if (!user) return;
  updateUser(user);
  // The account is still there, so that request never arrived, and a dead token will not mean that it did.
  const { deletionSentAt = Infinity } = useAccount.getState();
  if (Date.now() - deletionSentAt > DELETION_SETTLES_MS) useAccount.setState({ deletionSentAt: undefined });
}
