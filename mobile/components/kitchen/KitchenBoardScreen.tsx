import type { Kitchen, Order } from '@chicken-mutton/core';
import { router } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SignOutButton } from '@/components/staff/SignOutButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { kitchenFeed } from '@/lib/kitchen/queue';
import { takeStep, useLanes } from '@/lib/kitchen/steps';
import { useMenu } from '@/lib/menu/hooks';
import { useSession } from '@/store/session';
import { AcceptDialog, RejectDialog } from './AnswerDialogs';
import { AlertStrip } from './AlertStrip';
import { KitchenAlerts } from './KitchenAlerts';
import { SideBySideLanes } from './SideBySideLanes';
import { StackedLanes } from './StackedLanes';
import type { OnMove } from './Ticket';

/** Widths and heights at the usual text size. */
const FOUR_LANES_WIDTH = 940;
const TWO_BY_TWO = { width: 700, height: 800 };

function ClosedAlert({ kitchen }: { kitchen: Kitchen }): ReactElement {
  return (
    <AlertStrip
      icon={DoorClosed}
      text={kitchen.open ? 'The kitchen is closed until its opening hours' : 'The kitchen is closed'}
      action={kitchen.open ? undefined : { label: 'Go to Menu', onPress: () => router.navigate('/kitchen/menu') }}
    />
  );
}

function Board({ orders, onMove }: { orders: Order[]; onMove: OnMove }): ReactElement {
  const lanes = useLanes(orders);
  const { width, height, fontScale } = useWindowDimensions();
  if (lanes.every((lane) => lane.orders.length === 0)) {
    return (
      <EmptyState icon={ChefHat} title="No open orders" message="New orders appear here and ring until answered." />
    );
  }
  const fourFit = width / fontScale >= FOUR_LANES_WIDTH;
  if (fourFit || (width / fontScale >= TWO_BY_TWO.width && height / fontScale >= TWO_BY_TWO.height)) {
    return <SideBySideLanes lanes={lanes} twoByTwo={!fourFit} onMove={onMove} />;
  }
  return <StackedLanes lanes={lanes} onMove={onMove} />;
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
          {kitchen && !kitchen.takingOrders && <ClosedAlert kitchen={kitchen} />}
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
