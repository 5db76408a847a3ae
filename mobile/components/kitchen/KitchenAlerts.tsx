import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { StaffNotices } from '@/components/staff/StaffNotices';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { allowSound, useSoundBlocked } from '@/lib/kitchen/bell';
import { useUnansweredCount } from '@/lib/kitchen/queue';
import { ALERT_MARGINS, AlertStrip } from './AlertStrip';

/** What a cook must see on either tab. */
export function KitchenAlerts({ onMenuTab = false }: { onMenuTab?: boolean }): ReactElement {
  const soundBlocked = useSoundBlocked();
  const unanswered = useUnansweredCount();
  return (
    <>
      <ConnectionBanner
        message={`New orders cannot arrive${onMenuTab ? ', and the switches will not work,' : ''} until the connection is back.`}
        className={ALERT_MARGINS}
      />
      {soundBlocked && (
        <AlertStrip
          icon={VolumeX}
          text="Sound is off: orders will not ring"
          action={{ label: 'Turn on', onPress: allowSound }}
        />
      )}
      <StaffNotices className={ALERT_MARGINS} />
      {onMenuTab && unanswered > 0 && (
        <AlertStrip
          tone="brand"
          icon={BellRing}
          text={unanswered === 1 ? '1 new order is waiting' : `${unanswered} new orders are waiting`}
          action={{ label: 'See orders', onPress: () => router.navigate('/kitchen') }}
        />
      )}
    </>
  );
}
