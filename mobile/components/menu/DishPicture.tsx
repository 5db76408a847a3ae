import type { Dish } from '@chicken-mutton/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { serverUrl } from '@/lib/api/client';
import { picturesNeedBlur } from '@/lib/menu/picture-cache';
import { CATEGORY_ICONS } from './labels';

// A blur has no detail, and browsers decode it in script at 32 × 32 unless told otherwise.
const BLUR_SIZE = { width: 8, height: 6 };
// A picture that has loaded once comes back from memory sooner than its blur could be drawn.
const loaded = new Set<string>();
const GREYED: ViewStyle = { opacity: 0.5, filter: 'grayscale(1)' };

interface DishPictureProps {
  dish: Pick<Dish, 'category'> & Partial<Pick<Dish, 'thumbnailUrl' | 'imageUrl' | 'blurhash' | 'available'>>;
  /** Gives the size and the corners. */
  className: string;
  /** Draws the large version over the thumbnail, which stands in while it loads and offline. */
  large?: boolean;
}

/** A dish's picture, grey when sold out, or a warm tile when it has none. Decorative: its name is always beside it. */
export function DishPicture({ dish, className, large = false }: DishPictureProps): ReactElement {
  const { category, thumbnailUrl, imageUrl, blurhash, available = true } = dish;
  return (
    <View
      aria-hidden
      className={classes('items-center justify-center overflow-hidden bg-brand-soft', className)}
      style={available ? undefined : GREYED}
    >
      {thumbnailUrl ? (
        <Image
          source={serverUrl(thumbnailUrl)}
          placeholder={
            picturesNeedBlur && blurhash && !loaded.has(thumbnailUrl) ? { blurhash, ...BLUR_SIZE } : undefined
          }
          onLoad={() => loaded.add(thumbnailUrl)}
          placeholderContentFit="cover"
          recyclingKey={thumbnailUrl}
          cachePolicy="memory-disk"
          loading="eager"
          draggable={false}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={CATEGORY_ICONS[category]} size={24} color="brand" />
      )}
      {large && imageUrl ? (
        <Image
          source={serverUrl(imageUrl)}
          loading="eager"
          draggable={false}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
