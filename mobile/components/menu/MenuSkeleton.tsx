import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { Skeleton } from '@/components/ui/Skeleton';
import { PICTURE_SIZES } from './DishCard';
import type { MenuLayout } from './layout';

const ROWS = [0, 1, 2];

export function MenuSkeleton({ columns, size }: MenuLayout): ReactElement {
  const { width, height } = PICTURE_SIZES[size];
  const card = (
    <View className="flex-1 flex-row gap-3 rounded-card border border-line bg-white p-3 pb-8">
      <View className="flex-1 gap-2.5 pt-1">
        <Skeleton className="h-3.5 w-1/2" />
        <Skeleton className="h-5 w-5/6" />
        <Skeleton className="h-4 w-1/3" />
        <Skeleton className="h-3.5 w-full" />
        <Skeleton className="h-3.5 w-2/3" />
      </View>
      <Skeleton className={classes(width, height)} />
    </View>
  );
  return (
    <View role="progressbar" aria-label="Loading the menu" aria-busy className="flex-1 gap-3 overflow-hidden p-gutter">
      <Skeleton className="h-11 w-full" />
      <Skeleton className="h-6 w-1/3" />
      {ROWS.map((row) => (
        <View key={row} className="flex-row gap-3">
          {card}
          {columns === 2 && card}
        </View>
      ))}
    </View>
  );
}
