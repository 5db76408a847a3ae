import { STATUS_LABELS } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import type { Lane, LaneName } from '@/lib/kitchen/lanes';

const DOTS: Record<LaneName, string> = {
  placed: 'bg-brand',
  accepted: 'bg-ink',
  preparing: 'bg-warning',
  ready: 'bg-success',
};

export function LaneDot({ name }: { name: LaneName }): ReactElement {
  return <View className={classes('h-2.5 w-2.5 rounded-full', DOTS[name])} />;
}

export function LaneHeading({ lane: { name, orders } }: { lane: Lane }): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-1 py-2.5">
      <LaneDot name={name} />
      <Text variant="strong" level={2} className="flex-1">
        {STATUS_LABELS[name]}
      </Text>
      <Badge label={String(orders.length)} tone={name === 'placed' && orders.length > 0 ? 'brand' : 'neutral'} />
    </View>
  );
}
