import { hasEnded, STATUS_LABELS } from '@chicken-mutton/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { classes } from '@/components/ui/classes';
import { useUnsettledOrders } from '@/lib/orders/hooks';

/** A card for each order that is on its way or awaits payment. Takes no room when there is none. */
export function OrdersOnTheirWay({ className }: { className?: string }): ReactElement | null {
  const orders = useUnsettledOrders().filter(({ status }) => !hasEnded(status));
  if (orders.length === 0) return null;
  return (
    <View className={classes('gap-2', className)}>
      {orders.map(({ id, number, status }) => (
        <Button
          key={id}
          label={`Order #${number}: ${STATUS_LABELS[status]}`}
          onPress={() => router.push({ pathname: '/track', params: { id } })}
        />
      ))}
    </View>
  );
}
