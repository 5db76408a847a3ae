import type { Role } from '@chicken-mutton/core';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { HOME_OF } from '@/lib/navigation';
import { useSession } from '@/store/session';
import { StartingScreen } from './StartingScreen';

/** Shows its children to one role, once the session is known. Guests count as customers. */
export function RoleGate({ allow, children }: { allow: Role; children: ReactNode }): ReactNode {
  const { status, user } = useSession();
  if (status === 'loading') return <StartingScreen />;
  if ((user?.role ?? 'customer') === allow) return children;
  return <Redirect href={user ? HOME_OF[user.role] : '/'} />;
}
