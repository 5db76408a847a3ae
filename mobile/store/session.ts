import type { SignedIn, User } from '@chicken-mutton/core';
import { create } from 'zustand';
import { createDeviceStore } from './device-store';

interface Account {
  account: SignedIn | null;
  /** When deleting the account was last asked for, while the server has not answered. */
  deletionSentAt?: number;
}

export const useAccount = createDeviceStore<Account>('account', { account: null }, { secure: true });

/** Whether what the device remembers has been read yet, or why it could not be. */
export const useStartUp = create<{ done: boolean; error?: unknown }>(() => ({ done: false }));

export type Session =
  { status: 'loading' | 'guest'; user: null; token: null } | { status: 'signed-in'; user: User; token: string };

export function useSession(): Session {
  const started = useStartUp((state) => state.done);
  const account = useAccount((state) => state.account);
  if (started && account) return { status: 'signed-in', ...account };
  return { status: started ? 'guest' : 'loading', user: null, token: null };
}

export function accountToken(): string | null {
  return useAccount.getState().account?.token ?? null;
}

/** Records a change to the signed-in user, such as the reply to `PATCH /me`. */
export function updateUser(user: User): void {
  const { account } = useAccount.getState();
  if (account?.user.id === user.id) useAccount.setState({ account: { ...account, user } });
}
