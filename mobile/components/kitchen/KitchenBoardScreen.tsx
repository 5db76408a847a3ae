import type { Order } from '@chicken-mutton/core';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SignOutButton } from '@/components/staff/SignOutButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonCards } from '@/components/ui/Skeleton';
import { kitchenFeed } from '@/lib/kitchen/queue';
import { takeStep, useLanes } from '@/lib/kitchen/steps';
import { useReconnecting } from '@/lib/live/hooks';
import { useMenu } from '@/lib/menu/hooks';
import { useSession } from '@/store/session';
import { AcceptDialog, RejectDialog } from './AnswerDialogs';
import { ClosedAlert, KitchenAlerts } from './KitchenAlerts';
import { SideBySideLanes } from './SideBySideLanes';
import { StackedLanes } from './StackedLanes';
import type { OnMove } from './Ticket';

/** Widths and heights at the usual text size. */
const FOUR_LANES_WIDTH = 940;
const TWO_BY_TWO = { width: 700, height: 800 };

const NO_ORDERS: Order[] = [];

function useLanesAcross(): 1 | 2 | 4 {
  const { width, height, fontScale } = useWindowDimensions();
  if (width / fontScale >= FOUR_LANES_WIDTH) return 4;
  return width / fontScale >= TWO_BY_TWO.width && height / fontScale >= TWO_BY_TWO.height ? 2 : 1;
}

function BoardSkeleton({ across }: { across: number }): ReactElement {
  return (
    <View className="flex-row gap-2">
      {Array.from({ length: across }, (_, lane) => (
        <View key={lane} aria-hidden={lane > 0} className="flex-1 gap-3">
          <Skeleton className="h-12" />
          <SkeletonCards label="Loading orders" count={2} />
        </View>
      ))}
    </View>
  );
}

/** A board that is cut off cannot know that no order is waiting. */
function EmptyBoard({ failing }: { failing: boolean }): ReactElement {
  return useReconnecting(failing) ? (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title="Orders may be waiting"
      message="Check this device’s connection, or sign in on another."
    />
  ) : (
    <EmptyState icon={ChefHat} title="No open orders" message="New orders appear here and ring until answered." />
  );
}

export function KitchenBoardScreen(): ReactElement {
  const kitchen = useMenu(useSession().user?.kitchenId).data?.kitchen;
  const { data, error } = kitchenFeed.useData();
  const lanes = useLanes(data?.orders ?? NO_ORDERS);
  const hasTickets = lanes.some(({ orders }) => orders.length > 0);
  const across = useLanesAcross();
  const [asking, setAsking] = useState<{ order: Order; status: 'accepted' | 'rejected' }>();
  const stopAsking = useCallback(() => setAsking(undefined), []);
  const onMove = useCallback<OnMove>((order, status) => {
    if (status === 'accepted' || status === 'rejected') setAsking({ order, status });
    else void takeStep(order, status);
  }, []);

  function board(): ReactElement {
    if (!data) {
      return error ? <ErrorState error={error} onRetry={kitchenFeed.refresh} /> : <BoardSkeleton across={across} />;
    }
    if (!hasTickets) return <EmptyBoard failing={error !== null} />;
    if (across === 1) return <StackedLanes lanes={lanes} onMove={onMove} />;
    return <SideBySideLanes lanes={lanes} twoByTwo={across === 2} onMove={onMove} />;
  }

  // The dialogs stand outside the screen, which starts its content afresh when the last ticket goes.
  return (
    <>
      <Screen
        wide
        scroll={!hasTickets}
        title="Orders"
        subtitle={kitchen?.name}
        actions={<SignOutButton message="New orders will no longer show or ring on this device." />}
        banner={
          <>
            <KitchenAlerts loaded={data !== undefined} />
            {kitchen && !kitchen.takingOrders && <ClosedAlert kitchen={kitchen} />}
          </>
        }
      >
        {board()}
      </Screen>
      {asking?.status === 'accepted' && <AcceptDialog order={asking.order} onClose={stopAsking} />}
      {asking?.status === 'rejected' && <RejectDialog order={asking.order} onClose={stopAsking} />}
    </>
  );
}
