import { formatRupees, type AddressSnapshot, type Order } from '@chicken-mutton/core';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TripMap } from '@/components/map/TripMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { useShortScreen } from '@/components/ui/short-screen';
import { Text } from '@/components/ui/Text';
import { useServerNow } from '@/lib/api/clock';
import { callNumber } from '@/lib/device/links';
import { isFixStale } from '@/lib/tracking/story';
import { trailOf } from '@/lib/tracking/trail';

function RiderRow({ order }: { order: Order }): ReactElement {
  const { name = 'Your rider', phone } = order.rider ?? {};
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <IconTile icon={Motorbike} tone="brand" />
      <View className="flex-1">
        <Text variant="strong">{name}</Text>
        <Text variant="label" weight="medium" color="muted">
          {order.paymentStatus === 'cod_due'
            ? `Keep ${formatRupees(order.totalPaise)} in cash ready`
            : 'Nothing to pay'}
        </Text>
      </View>
      {phone ? (
        <Button
          compact
          variant="tinted"
          icon={Phone}
          label="Call"
          aria-label={`Call ${name}`}
          onPress={() => callNumber(phone)}
        />
      ) : null}
    </View>
  );
}

/** The map and the rider, for an order that has been picked up. With `fill`, it takes all the height there is. */
export function RideCard({ order, door, fill }: { order: Order; door: AddressSnapshot; fill: boolean }): ReactElement {
  const stale = isFixStale(order, useServerNow(1_000));
  const height = useShortScreen() ? 'h-56' : 'h-[340px]';
  return (
    <Card flush className={fill ? 'flex-1' : undefined}>
      <TripMap
        key={order.id}
        kitchen={order.kitchen}
        door={door}
        rider={order.riderLocation}
        earlier={trailOf(order.id)}
        stale={stale}
        className={fill ? 'flex-1' : height}
      />
      <RiderRow order={order} />
      {door.approximate && (
        <Text variant="caption" color="muted" className="px-4 pb-3">
          With no map pin, the map and the time go by the middle of your PIN code. Your rider has your full address.
        </Text>
      )}
    </Card>
  );
}
