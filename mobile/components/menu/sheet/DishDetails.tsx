import type { Dish } from '@chicken-mutton/core';
import Timer from 'lucide-react-native/icons/timer';
import Wheat from 'lucide-react-native/icons/wheat';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { DishFacts } from '../DishFacts';
import { DishPicture } from '../DishPicture';

function Note({ icon, title, text }: { icon: Glyph; title: string; text: string }): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      <Icon icon={icon} size={18} color="brand" />
      <Text variant="label" weight="medium" color="muted" className="flex-1">
        <Text variant="label" weight="bold">{`${title} `}</Text>
        {text}
      </Text>
    </View>
  );
}

/** A kitchen that says nothing about allergens has not said that there are none. */
function allergenText(allergens: Dish['allergens']): string {
  if (allergens === null) return 'Not listed. Ask the kitchen if you have an allergy.';
  return allergens.length > 0 ? `Contains ${allergens.join(', ')}` : 'None declared';
}

interface DishDetailsProps {
  dish: Dish;
  onClose: () => void;
  /** The choice of portion. */
  children: ReactNode;
}

export function DishDetails({ dish, onClose, children }: DishDetailsProps): ReactElement {
  const hasPicture = dish.thumbnailUrl !== null;
  return (
    <View>
      {hasPicture && <DishPicture dish={dish} large className="aspect-[10/7] w-full" />}
      <IconButton icon={X} label="Close" variant="white" onPress={onClose} className="absolute right-3 top-3 z-10" />
      <View className="gap-3.5 px-gutter py-4">
        <View className="gap-1">
          <View className={classes('gap-1', !hasPicture && 'pr-12 pt-1')}>
            <DishFacts heat={dish.heat} bone={dish.bone} />
            <Text variant="title" level={2}>
              {dish.name}
            </Text>
          </View>
          {dish.description ? <Text color="muted">{dish.description}</Text> : null}
        </View>
        {children}
        <View className="gap-2">
          {dish.preparation ? <Note icon={Timer} title="How it is made:" text={dish.preparation} /> : null}
          <Note icon={Wheat} title="Allergens:" text={allergenText(dish.allergens)} />
        </View>
        {hasPicture && dish.photoCredit ? (
          <Text variant="caption" color="hint">{`Picture: ${dish.photoCredit}`}</Text>
        ) : null}
      </View>
    </View>
  );
}
