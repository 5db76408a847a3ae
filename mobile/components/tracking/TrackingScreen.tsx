import { hasEnded, type Order } from '@chicken-mutton/core';
import { router, useLocalSearchParams } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { refusalOf } from '@/lib/api/errors';
import { useConfig } from '@/lib/config';
import { resetTo } from '@/lib/navigation';
import { isSettled } from '@/lib/orders/cache';
import { useOrder } from '@/lib/orders/hooks';
import { formatDayAndClock } from '@/lib/time';
import { useNoteEndingSeen } from '@/lib/tracking/endings';
import { awaitsPayment } from '@/lib/tracking/story';
import { useOrderToken } from '@/store/guest-orders';
import { useSession } from '@/store/session';
import { DemoCrewButton } from './DemoCrewButton';
import { OrderTracker, TrackerSkeleton } from './OrderTracker';

const openHelp = (): void => router.push('/help');

function TrackingLost(): ReactElement {
  const signedIn = useSession().status === 'signed-in';
  const { phone, email } = useConfig().data?.support ?? {};
  const contacts = [phone, email].filter(Boolean).join(' or ');
  return (
    <EmptyState
      icon={MapPinOff}
      tone="warning"
      title="We cannot track this order here"
      message={
        'Guest tracking stays on the device that ordered, and is lost if the app is reinstalled. ' +
        `The order itself is not affected: ask support about it${contacts && ` on ${contacts}`}.` +
        (signedIn ? '' : ' If you ordered with an account, sign in.')
      }
      action={{ label: 'Get help', icon: CircleQuestionMark, onPress: openHelp }}
    />
  );
}

function OrderScreen({ order, failing }: { order: Order; failing: boolean }): ReactElement {
  useNoteEndingSeen(order.id);
  const playable = useConfig().data?.mode === 'demo' && !awaitsPayment(order);
  const action = hasEnded(order.status) ? (
    <Button label="Back to the menu" onPress={() => resetTo('/home')} />
  ) : (
    playable && <DemoCrewButton orderId={order.id} />
  );
  return (
    <Screen
      title={`Order #${order.number}`}
      subtitle={formatDayAndClock(order.createdAt)}
      back
      wide
      scroll={false}
      actions={<IconButton icon={CircleQuestionMark} label="Help" variant="white" onPress={openHelp} />}
      banner={!isSettled(order) && <ConnectionBanner failing={failing} message="This is the last we heard." />}
      footer={action && <View className="w-full max-w-dialog gap-2 self-center">{action}</View>}
    >
      <OrderTracker order={order} />
    </Screen>
  );
}

/** Shows what is in the cache; `CustomerLiveSync` keeps that current. */
export function TrackingScreen(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const token = useOrderToken(id);
  const { data: order, error, refetch, isFetching } = useOrder(id);
  const lost = !id || token === null || refusalOf(error, 'not_found') || refusalOf(error, 'invalid_input');

  if (order && !lost) return <OrderScreen key={order.id} order={order} failing={error !== null} />;
  return (
    <Screen title="Your order" back wide>
      {lost ? (
        <TrackingLost />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} retrying={isFetching} />
      ) : (
        <TrackerSkeleton />
      )}
    </Screen>
  );
}
