import type { Dish, Heat } from '@chicken-mutton/core';
import Flame from 'lucide-react-native/icons/flame';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { NonVegMark } from '@/components/ui/NonVegMark';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { BONE_LABELS, HEAT_LABELS } from './labels';

const HEAT_COLORS: Record<Heat, ColorName> = { mild: 'success', medium: 'warning', hot: 'danger' };

// Made once, so that a recycled row does not draw its icons again.
const MARK = <NonVegMark />;
const flame = (heat: Heat): ReactElement => <Icon icon={Flame} size={13} strokeWidth={2.5} color={HEAT_COLORS[heat]} />;
const FLAMES = { mild: flame('mild'), medium: flame('medium'), hot: flame('hot') };

/** The non-veg mark, then the heat and the bone where the kitchen has said. */
export const DishFacts = memo(function DishFacts({ heat, bone }: Pick<Dish, 'heat' | 'bone'>): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      {MARK}
      {heat && (
        <View className="flex-row items-center gap-0.5">
          {FLAMES[heat]}
          <Text variant="caption" weight="semibold" color={HEAT_COLORS[heat]}>
            {HEAT_LABELS[heat]}
          </Text>
        </View>
      )}
      {bone && (
        <Text variant="caption" weight="semibold" color="muted">
          {BONE_LABELS[bone]}
        </Text>
      )}
    </View>
  );
});
