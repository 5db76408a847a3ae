import ChefHat from 'lucide-react-native/icons/chef-hat';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { PlaceDot, RiderDot } from './pins';

interface TripStripProps {
  /** The share of the way that is behind the rider. */
  progress: number;
  stale?: boolean;
  doorLabel?: string;
}

/** The trip as one line, for a build that has no map. */
export function TripStrip({ progress, stale, doorLabel = 'You' }: TripStripProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="The ride so far"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <View className="flex-row items-center">
        <PlaceDot icon={ChefHat} />
        <View className="h-1.5 bg-brand" style={{ flex: percent }} />
        <RiderDot stale={stale} />
        <View className="h-1.5 bg-mist" style={{ flex: 100 - percent }} />
        <PlaceDot icon={House} main />
      </View>
      <View className="flex-row justify-between">
        <Text variant="label">Kitchen</Text>
        <Text variant="label">{doorLabel}</Text>
      </View>
    </View>
  );
}
