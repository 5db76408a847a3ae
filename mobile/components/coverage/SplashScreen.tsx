import type { Coverage } from '@chicken-mutton/core';
import { Redirect, router, useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { fetchLaterScreens } from '@/components/shell/Later';
import { StartingScreen } from '@/components/shell/StartingScreen';
import { Button } from '@/components/ui/Button';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { StepHeading } from '@/components/ui/StepHeading';
import { Text } from '@/components/ui/Text';
import { homeFor } from '@/lib/navigation';
import { setArea, useArea } from '@/store/area';
import { useSession, useStartUp } from '@/store/session';
import { AreaFinder } from './AreaFinder';

/** Drawn before the session is known, so that on the web it is the page's static HTML. */
export function SplashScreen(): ReactElement {
  const { status, user } = useSession();
  const area = useArea();
  const startUpFailed = useStartUp((state) => Boolean(state.error));
  const focused = useIsFocused();
  const servedArea = useRef<Coverage>(null);

  function note(found: Coverage): void {
    servedArea.current = found.served ? found : null;
    void fetchLaterScreens();
  }

  // Someone who finds their area and then signs in is not asked for it again.
  useEffect(() => {
    if (!focused && servedArea.current) setArea(servedArea.current);
  }, [focused]);

  if (startUpFailed) return <StartingScreen />;
  const home = status !== 'loading' && homeFor(user, area);
  if (home) return <Redirect href={home} />;
  return (
    <HeroScreen title="Chicken Mutton">
      <StepHeading
        title="Where should we deliver?"
        detail="Biryani, karahi, kebabs and more, tracked live from our kitchen to your door."
      />
      <AreaFinder eager={status === 'guest' && focused} onFound={note} onChosen={setArea} />
      <View className="mt-auto flex-row flex-wrap items-center justify-center">
        <Text color="muted">Ordered before, or work with us?</Text>
        <Button label="Sign in" variant="link" onPress={() => router.push('/sign-in')} />
      </View>
    </HeroScreen>
  );
}
