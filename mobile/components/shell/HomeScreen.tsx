import { useEffect, type ReactElement } from 'react';
import { AreaScreen } from '@/components/coverage/AreaScreen';
import { MenuScreen } from '@/components/menu/MenuScreen';
import { useAddresses } from '@/lib/addresses/hooks';
import { useCoverage } from '@/lib/coverage/hooks';
import { setArea, useArea } from '@/store/area';
import { useSession } from '@/store/session';
import { WaitingScreen } from './WaitingScreen';

/** For someone who signed in before choosing an area: their default address gives it, or else they are asked. */
function FirstArea(): ReactElement {
  const addresses = useAddresses();
  // When another browser tab signs out, this one's cache outlasts its account by a moment.
  const coverage = useCoverage(useSession().user && addresses.data?.[0]?.pincode);
  const saved = coverage.data?.kitchenId ? coverage.data : undefined;
  useEffect(() => {
    if (saved) setArea(saved);
  }, [saved]);

  // Not during a later try, which would take away what is being typed.
  const waiting = [addresses, coverage].some(({ isLoading, isFetched }) => isLoading && !isFetched);
  return waiting || saved ? <WaitingScreen error={null} onRetry={addresses.refetch} /> : <AreaScreen onHome />;
}

export function HomeScreen(): ReactElement {
  const area = useArea();
  return area ? <MenuScreen area={area} /> : <FirstArea />;
}
