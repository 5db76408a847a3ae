import { formatRupees, type Dish } from '@chicken-mutton/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { AddStepper } from './AddStepper';
import type { DishActions } from './dish-actions';
import { DishFacts } from './DishFacts';
import { DishPicture } from './DishPicture';

/** The picture's box for each width of card. */
export const PICTURE_SIZES = {
  narrow: { width: 'w-[124px]', height: 'h-[144px]' },
  regular: { width: 'w-[156px]', height: 'h-[156px]' },
  roomy: { width: 'w-[208px]', height: 'h-[164px]' },
};
export type CardSize = keyof typeof PICTURE_SIZES;

function priceOf({ portions }: Dish): string {
  const lowest = formatRupees(Math.min(...portions.map(({ pricePaise }) => pricePaise)));
  return portions.length > 1 ? `From ${lowest}` : lowest;
}

/** The card's own words in their order, which voice control relies on, and then what it shows without words. */
function spokenSummary(dish: Dish): string {
  const { name, available, heat, bone, description } = dish;
  return [name, heat, bone, priceOf(dish), description, 'non-vegetarian', !available && 'sold out']
    .filter(Boolean)
    .join(', ');
}

interface DishCardProps {
  dish: Dish;
  size: CardSize;
  actions: DishActions;
}

/** The whole card opens the dish. Its stepper lies over the picture's lower edge, as a sibling: buttons cannot nest. */
export const DishCard = memo(function DishCard({ dish, size, actions }: DishCardProps): ReactElement {
  const { width, height } = PICTURE_SIZES[size];
  const hasPicture = dish.thumbnailUrl !== null;
  const sideWidth = hasPicture ? width : PICTURE_SIZES.narrow.width;
  const ink = dish.available ? 'ink' : 'hint';

  return (
    <View className="flex-1 rounded-card border border-line bg-white">
      <Tappable
        aria-label={spokenSummary(dish)}
        onPress={() => actions.open(dish)}
        className="grow flex-row gap-3 rounded-card p-3"
      >
        <View className="flex-1 gap-1 pl-0.5 pt-0.5">
          <View className="flex-col-reverse gap-1">
            <Text variant="heading" color={ink}>
              {dish.name}
            </Text>
            <DishFacts heat={dish.heat} bone={dish.bone} />
          </View>
          <Text variant="strong" color={ink}>
            {priceOf(dish)}
          </Text>
          <Text variant="label" weight="medium" color={dish.available ? 'muted' : 'hint'} numberOfLines={4}>
            {dish.description}
          </Text>
        </View>
        <View className={classes(sideWidth, hasPicture ? 'pb-9' : 'pb-16')}>
          {hasPicture && <DishPicture dish={dish} className={classes(height, 'rounded-control')} />}
        </View>
      </Tappable>
      <View
        className={classes('absolute bottom-0 right-3 top-3', sideWidth, !hasPicture && 'justify-center')}
        style={{ pointerEvents: 'box-none' }}
      >
        {hasPicture && <View className={classes(height, '-mb-6')} style={{ pointerEvents: 'none' }} />}
        <AddStepper dish={dish} actions={actions} />
      </View>
    </View>
  );
});
