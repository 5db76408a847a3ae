import { hasEnded, wasCalledOff, type Order } from '@chicken-mutton/core';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { OrderBill } from '@/components/orders/OrderBill';
import { UnpaidOrderPanel } from '@/components/payment/UnpaidOrderPanel';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonCards } from '@/components/ui/Skeleton';
import { useNotificationOffer } from '@/lib/notifications/hooks';
import { awaitsPayment, refundOf } from '@/lib/tracking/story';
import { CancelOrder } from './CancelOrder';
import { DeliveryDetails } from './DeliveryDetails';
import { Headline } from './Headline';
import { RideCard } from './RideCard';
import { Timeline } from './Timeline';

const SIDE_BY_SIDE_FROM = 760;

function Refund({ order }: { order: Order }): ReactElement {
  const { title, detail } = refundOf(order);
  const tone = order.paymentStatus === 'refunded' && !order.refundedAt ? 'warning' : 'success';
  return <Banner tone={tone} title={title} message={detail} />;
}

function NotificationOffer(): ReactElement | null {
  const ask = useNotificationOffer();
  if (!ask) return null;
  return (
    <Banner
      icon={Bell}
      message="Hear about each step while the app is running."
      action={{ label: 'Allow notifications', onPress: ask }}
    />
  );
}

export function TrackerSkeleton(): ReactElement {
  const sideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  return (
    <View className="flex-row gap-4">
      <View className="flex-1 gap-3">
        <Skeleton className="h-40" />
        <SkeletonCards label="Loading your order" count={2} />
      </View>
      {sideBySide && <Skeleton className="flex-1" />}
    </View>
  );
}

/** One column on a phone. On a tablet two: the map beside the rest, or before pick-up the progress beside the bill. */
export function OrderTracker({ order }: { order: Order }): ReactElement {
  const sideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const unpaid = awaitsPayment(order);
  const door = order.status === 'picked_up' ? order.addressSnapshot : null;
  const ride = door && <RideCard order={order} door={door} fill={sideBySide} />;

  const progress = (
    <>
      <Headline order={order} />
      {!sideBySide && ride}
      {wasCalledOff(order.status) && <Refund order={order} />}
      {unpaid ? <UnpaidOrderPanel order={order} /> : <Timeline order={order} />}
      <CancelOrder order={order} />
      {!hasEnded(order.status) && !unpaid && <NotificationOffer />}
    </>
  );
  const particulars = (
    <>
      <Card title="Your order">
        <OrderBill order={order} />
      </Card>
      <DeliveryDetails order={order} />
    </>
  );
  const columns = sideBySide && !ride;

  // One tree for every layout, so that a change of status or of width keeps an open dialog.
  return (
    <View className="flex-1 flex-row">
      {sideBySide && ride && <View className="flex-[1.3] pb-4 pl-gutter pt-1">{ride}</View>}
      <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="px-gutter pb-6 pt-1">
        <View className={columns ? 'flex-row gap-4' : 'gap-3'}>
          <View className={columns ? 'flex-1 gap-3' : 'gap-3'}>{progress}</View>
          <View className={columns ? 'flex-1 gap-3' : 'gap-3'}>{particulars}</View>
        </View>
      </ScrollView>
    </View>
  );
}
