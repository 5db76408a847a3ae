import type { Kitchen } from '@chicken-mutton/core';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { StaffNotices } from '@/components/staff/StaffNotices';
import { Banner } from '@/components/ui/Banner';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { allowSound, useSoundBlocked } from '@/lib/kitchen/bell';
import { kitchenFeed, useUnansweredCount } from '@/lib/kitchen/queue';

const MARGINS = 'mx-gutter mb-2';

export function ClosedAlert({ kitchen }: { kitchen: Kitchen }): ReactElement {
  return (
    <Banner
      compact
      tone="warning"
      icon={DoorClosed}
      title={kitchen.open ? 'The kitchen is closed until its opening hours' : 'The kitchen is closed'}
      action={kitchen.open ? undefined : { label: 'Go to Menu', onPress: () => router.navigate('/kitchen/menu') }}
      className={MARGINS}
    />
  );
}

interface KitchenAlertsProps {
  /** Until then, the screen itself says what is wrong with the connection. */
  loaded: boolean;
  onMenuTab?: boolean;
}

/** What a cook must see on either tab. */
export function KitchenAlerts({ loaded, onMenuTab = false }: KitchenAlertsProps): ReactElement {
  const soundBlocked = useSoundBlocked();
  const unanswered = useUnansweredCount();
  const { isError } = kitchenFeed.useData();
  return (
    <>
      {loaded && (
        <ConnectionBanner
          failing={isError}
          message={`New orders cannot arrive${onMenuTab ? ', and the switches will not work,' : ''} until the connection is back.`}
          className={MARGINS}
        />
      )}
      {soundBlocked && (
        <Banner
          compact
          tone="warning"
          icon={VolumeX}
          title="Sound is off: orders will not ring"
          action={{ label: 'Turn on', onPress: allowSound }}
          className={MARGINS}
        />
      )}
      <StaffNotices className={MARGINS} />
      {onMenuTab && unanswered > 0 && (
        <Banner
          compact
          icon={BellRing}
          title={unanswered === 1 ? '1 new order is waiting' : `${unanswered} new orders are waiting`}
          action={{ label: 'See orders', onPress: () => router.navigate('/kitchen') }}
          className={MARGINS}
        />
      )}
    </>
  );
}
