import type { Dish } from '@chicken-mutton/core';
import { Image } from 'expo-image';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Drumstick from 'lucide-react-native/icons/drumstick';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { serverUrl } from '@/lib/api/client';

interface DishPictureProps {
  dish: Pick<Dish, 'category'> & Partial<Pick<Dish, 'thumbnailUrl' | 'blurhash'>>;
  /** Gives the size and the corners. */
  className: string;
}

/** A dish's thumbnail, or a warm tile when it has none. Decorative: the dish's name is always beside it. */
export function DishPicture({ dish, className }: DishPictureProps): ReactElement {
  return (
    <View aria-hidden className={classes('items-center justify-center overflow-hidden bg-brand-soft', className)}>
      {dish.thumbnailUrl ? (
        <Image source={serverUrl(dish.thumbnailUrl)} alt="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={dish.category === 'chicken' ? Drumstick : CookingPot} size={24} color="brand" />
      )}
    </View>
  );
}
