import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useAccountsOffered } from '@/lib/config';
import { useSession } from '@/store/session';

/** For a guest, on a server that can send sign-in codes. The cart survives signing in. */
export function SignInLink(): ReactElement | null {
  const { user } = useSession();
  const accountsOffered = useAccountsOffered();
  if (user || !accountsOffered) return null;
  return <Button variant="link" label="Sign in" className="-mr-3" onPress={() => router.push('/sign-in')} />;
}
