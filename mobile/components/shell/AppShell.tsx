import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { ToastHost } from '@/components/ui/ToastHost';
import { colors } from '@/constants/theme';
import { checkSession } from '@/lib/accounts/session';
import { serverOrigin } from '@/lib/api/address';
import { watchServer } from '@/lib/api/watch-server';
import { useAreaRefresh } from '@/lib/coverage/hooks';
import { useFontsReady } from '@/lib/device/fonts';
import { keepAppForOffline } from '@/lib/device/offline-shell';
import { useForgetting } from '@/lib/forget-device';
import { startAfreshAt } from '@/lib/navigation';
import { queryClient } from '@/lib/query-client';
import { restoreDevice } from '@/lib/start-up';
import { useArea } from '@/store/area';
import { useSession } from '@/store/session';
import { Later } from './Later';

/** Work that goes on under every screen, starting once the first screen has been passed. */
function Background(): ReactElement | null {
  const { status, user } = useSession();
  const area = useArea();
  const settledIn = status === 'signed-in' || (status === 'guest' && area !== null);
  useAreaRefresh();
  useEffect(() => {
    if (settledIn) keepAppForOffline();
  }, [settledIn]);

  if (!settledIn || (user && user.role !== 'customer')) return null;
  return <Later key={user?.id} screen="customerSync" unseen />;
}

/** Every screen is in this one stack, so that clearing it clears the whole history. */
export function AppShell(): ReactElement | null {
  // Stops a release build with no secure address here, before anything can be sent.
  serverOrigin();

  const fontsReady = useFontsReady();
  useEffect(() => watchServer(), []);
  useEffect(() => useForgetting.subscribe(() => void startAfreshAt('/')), []);
  useEffect(() => {
    // A failure is shown by the screens, from the start-up state.
    restoreDevice().then(checkSession, () => undefined);
  }, []);

  if (!fontsReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <View className="flex-1 bg-ground">
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.ground } }} />
        <Background />
        <ToastHost />
      </View>
    </QueryClientProvider>
  );
}
