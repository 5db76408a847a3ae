import { formatDistance, type Order } from '@chicken-mutton/core';
import Bike from 'lucide-react-native/icons/bike';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { itemsText } from '@/components/orders/labels';
import { PaymentBadge } from '@/components/staff/PaymentBadge';
import { WaitingBadge } from '@/components/staff/WaitingBadge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { openTrip } from '@/lib/rider/pick-up';

interface OrderCardProps {
  order: Order;
  tile: ReactNode;
  place: string;
  badge?: ReactNode;
  children: ReactNode;
}

function OrderCard({ order, tile, place, badge, children }: OrderCardProps): ReactElement {
  return (
    <Card role="group" aria-label={`Order ${order.number}`}>
      <View className="flex-row items-center gap-3">
        {tile}
        <View className="flex-1">
          <Text variant="title" level={3}>{`#${order.number}`}</Text>
          <Text color="muted" numberOfLines={3}>
            {place}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <PaymentBadge order={order} />
        <Badge icon={Package} label={itemsText(order.lines)} />
        {badge}
      </View>
      {children}
    </Card>
  );
}

interface ReadyCardProps {
  order: Order;
  /** The order being picked up, if any: one at a time. */
  pickingUp: Order | undefined;
  onPickUp: (order: Order) => void;
}

export function ReadyCard({ order, pickingUp, onPickUp }: ReadyCardProps): ReactElement {
  const busy = pickingUp?.id === order.id;
  return (
    <OrderCard
      order={order}
      tile={<IconTile icon={MapPin} tone="brand" />}
      place={[order.locality, formatDistance(order.distanceMetres)].filter(Boolean).join(' · ')}
      badge={<WaitingBadge order={order} since="ready" />}
    >
      <Button label="Pick up" busy={busy} disabled={pickingUp && !busy} onPress={() => onPickUp(order)} />
    </OrderCard>
  );
}

export function CarriedCard({ order, disabled }: { order: Order; disabled: boolean }): ReactElement {
  const { customerName, addressSnapshot } = order;
  return (
    <OrderCard
      order={order}
      tile={<IconTile icon={Bike} tone="success" />}
      place={[customerName, addressSnapshot?.line1, addressSnapshot?.line2].filter(Boolean).join(', ')}
    >
      <Button label="Open trip" variant="green" disabled={disabled} onPress={() => openTrip(order)} />
    </OrderCard>
  );
}
