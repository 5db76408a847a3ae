import type { Kitchen, Order } from '@chicken-mutton/core';
import { router } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SignOutButton } from '@/components/staff/SignOutButton';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { kitchenFeed } from '@/lib/kitchen/queue';
import { takeStep, useLanes } from '@/lib/kitchen/steps';
import { useMenu } from '@/lib/menu/hooks';
import { useSession } from '@/store/session';
import { AcceptDialog, RejectDialog } from './AnswerDialogs';
import { ALERT_MARGINS, KitchenAlerts } from './KitchenAlerts';
import { SideBySideLanes } from './SideBySideLanes';
import { StackedLanes } from './StackedLanes';
import type { OnMove } from './Ticket';

/** Four lanes fit from an upright tablet on, unless text is enlarged. */
const SIDE_BY_SIDE_WIDTH = 760;

function ClosedBanner({ kitchen }: { kitchen: Kitchen }): ReactElement {
  return (
    <Banner
      tone="warning"
      icon={DoorClosed}
      title="The kitchen is closed"
      message={kitchen.open ? 'It is outside opening hours, so customers cannot order.' : 'Customers cannot order.'}
      action={kitchen.open ? undefined : { label: 'Open it in Menu', onPress: () => router.navigate('/kitchen/menu') }}
      className={ALERT_MARGINS}
    />
  );
}

function Board({ orders, onMove }: { orders: Order[]; onMove: OnMove }): ReactElement {
  const lanes = useLanes(orders);
  const { width, fontScale } = useWindowDimensions();
  if (lanes.every((lane) => lane.orders.length === 0)) {
    return (
      <EmptyState icon={ChefHat} title="No open orders" message="New orders appear here and ring until answered." />
    );
  }
  const Lanes = width / fontScale >= SIDE_BY_SIDE_WIDTH ? SideBySideLanes : StackedLanes;
  return <Lanes lanes={lanes} onMove={onMove} />;
}

export function KitchenBoardScreen(): ReactElement {
  const kitchen = useMenu(useSession().user?.kitchenId).data?.kitchen;
  const { data, error } = kitchenFeed.useData();
  const [asking, setAsking] = useState<{ order: Order; status: 'accepted' | 'rejected' }>();
  const stopAsking = useCallback(() => setAsking(undefined), []);
  const onMove = useCallback<OnMove>((order, status) => {
    if (status === 'accepted' || status === 'rejected') setAsking({ order, status });
    else void takeStep(order, status);
  }, []);

  return (
    <Screen
      wide
      scroll={false}
      title="Orders"
      subtitle={kitchen?.name}
      actions={<SignOutButton message="New orders will no longer show or ring on this device." />}
      banner={
        <>
          <KitchenAlerts />
          {kitchen && !kitchen.takingOrders && <ClosedBanner kitchen={kitchen} />}
        </>
      }
    >
      {data ? (
        <Board orders={data.orders} onMove={onMove} />
      ) : error ? (
        <ErrorState error={error} onRetry={kitchenFeed.refresh} />
      ) : (
        <View className="px-gutter">
          <SkeletonCards label="Loading orders" />
        </View>
      )}
      {asking?.status === 'accepted' && <AcceptDialog order={asking.order} onClose={stopAsking} />}
      {asking?.status === 'rejected' && <RejectDialog order={asking.order} onClose={stopAsking} />}
    </Screen>
  );
}
