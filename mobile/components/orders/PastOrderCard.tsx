import { formatRupees, hasEnded, type Order } from '@chicken-mutton/core';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DishPicture } from '@/components/menu/DishPicture';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/lib/api/online';
import { formatDayAndClock } from '@/lib/time';
import { linesInBrief, paymentLine } from './labels';
import { StatusPill } from './StatusPill';
import type { PicturedDish } from './use-order-picture';

interface PastOrderCardProps {
  order: Order;
  picture: PicturedDish;
  reordering: boolean;
  onBill: () => void;
  onReorder: () => void;
}

function trackingLabel({ status, paymentStatus }: Order): string {
  if (paymentStatus === 'pending') return 'Pay or cancel';
  return hasEnded(status) ? 'Details' : 'Track order';
}

export function PastOrderCard({ order, picture, reordering, onBill, onReorder }: PastOrderCardProps): ReactElement {
  const online = useOnline();
  const open = !hasEnded(order.status);
  const reason = order.rejectReason ?? order.cancelReason;
  const placedAt = formatDayAndClock(order.createdAt);
  return (
    <Card role="group" aria-label={`Order #${order.number}, ${placedAt}`}>
      <View className="flex-row items-center gap-3">
        <DishPicture dish={picture} className="h-12 w-12 rounded-control" />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="heading" level={2}>{`Order #${order.number}`}</Text>
            <StatusPill status={order.status} />
          </View>
          <Text variant="label" weight="medium" color="muted">
            {placedAt}
          </Text>
        </View>
      </View>
      <Text numberOfLines={3}>{linesInBrief(order)}</Text>
      {reason ? <Text color="danger">{reason}</Text> : null}
      <Divider />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="heading" weight="extrabold">
            {formatRupees(order.totalPaise)}
          </Text>
          <Text variant="label" weight="medium" color="muted">
            {paymentLine(order)}
          </Text>
        </View>
        <Button label="Bill" variant="link" icon={ReceiptText} compact className="-mr-3" onPress={onBill} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={trackingLabel(order)}
          variant={open ? 'primary' : 'secondary'}
          compact
          className="min-w-[120px] max-w-full grow"
          onPress={() => router.push({ pathname: '/track', params: { id: order.id } })}
        />
        <Button
          label="Reorder"
          variant={open ? 'secondary' : 'tinted'}
          icon={RotateCcw}
          compact
          busy={reordering}
          disabled={!online}
          className="min-w-[120px] max-w-full grow"
          onPress={onReorder}
        />
      </View>
    </Card>
  );
}
