import type { Dish } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DishPicture } from '@/components/menu/DishPicture';
import { priceList } from '@/components/menu/labels';
import { Card } from '@/components/ui/Card';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';

interface StockRowProps {
  dish: Dish;
  available: boolean;
  disabled: boolean;
  onChange: (available: boolean) => void;
}

export function StockRow({ dish, available, disabled, onChange }: StockRowProps): ReactElement {
  return (
    <View className="px-gutter pb-2">
      <Card flush className="flex-row items-center gap-3 py-2 pl-2.5 pr-2">
        <DishPicture dish={{ ...dish, available }} className="h-14 w-14 rounded-control" />
        <View className="flex-1">
          <Text variant="strong" color={available ? 'ink' : 'muted'}>
            {dish.name}
          </Text>
          <Text variant="label" weight="medium" color="muted">
            {priceList(dish)}
          </Text>
        </View>
        <View className="min-w-[60px] items-center">
          <Switch label={`${dish.name} available`} value={available} disabled={disabled} onChange={onChange} />
          <Text variant="caption" weight="bold" color={available ? 'success' : 'danger'} className="-mt-1">
            {available ? 'Available' : 'Sold out'}
          </Text>
        </View>
      </Card>
    </View>
  );
}
