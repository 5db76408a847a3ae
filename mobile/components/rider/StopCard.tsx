import type { AddressSnapshot, Order } from '@chicken-mutton/core';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OrderNote } from '@/components/staff/OrderNote';
import { PaymentBadge } from '@/components/staff/PaymentBadge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { callNumber } from '@/lib/device/links';
import { openInMapsApp } from '@/lib/rider/maps-app';

/** Who to find and where. */
export function StopCard({ order, door }: { order: Order; door: AddressSnapshot }): ReactElement {
  const { customerName, contactPhone } = order;
  return (
    <View className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="heading" level={2} className="max-w-full">
            {customerName ?? 'Customer'}
          </Text>
          <PaymentBadge order={order} />
        </View>
        <Text selectable variant="strong" weight="medium">
          {[door.line1, door.line2, `${door.city} ${door.pincode}`].filter(Boolean).join(', ')}
        </Text>
        {door.landmark ? <Text color="muted">{`Landmark: ${door.landmark}`}</Text> : null}
        {door.approximate && (
          <Text variant="label" color="warning">
            No map pin. Go by this address, not the map.
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {contactPhone ? (
          <Button
            compact
            variant="secondary"
            icon={Phone}
            label="Call"
            aria-label={`Call ${customerName ?? 'the customer'} on ${contactPhone}`}
            className="grow"
            onPress={() => callNumber(contactPhone)}
          />
        ) : null}
        <Button
          compact
          variant="secondary"
          icon={Navigation}
          label="Open in maps"
          className="grow"
          onPress={() => openInMapsApp(door)}
        />
      </View>
      <OrderNote note={order.note} />
    </View>
  );
}
