import { itemCount, type Dish } from '@chicken-mutton/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { shadows } from '@/constants/theme';
import { useOnline } from '@/lib/api/online';
import { useCartLinesOf } from '@/lib/menu/in-cart';
import { setCartQty } from '@/store/cart';
import type { DishActions } from './dish-actions';

/**
 * "Add", which grows into a stepper once the dish is in the cart. The button that adds is the same element in both
 * shapes, so the keyboard and screen readers keep their place.
 */
export function AddStepper({ dish, actions }: { dish: Dish; actions: DishActions }): ReactElement {
  const online = useOnline();
  const lines = useCartLinesOf(dish.id);
  const latest = lines.at(-1);
  const hasChoice = dish.portions.length > 1;
  const canAdd = online && dish.available;
  const color = !canAdd ? 'muted' : latest ? 'white' : 'brand-strong';
  const box = !canAdd
    ? 'border-mist bg-fill'
    : latest
      ? 'border-brand-strong bg-brand-strong'
      : 'border-brand bg-white';

  function addOne(): void {
    const candidates = dish.portions.filter(({ name }) => !latest || lines.some(({ portion }) => portion === name));
    const [portion, another] = candidates;
    if (portion && !another) actions.add(dish, portion.name, 1);
    else actions.open(dish);
  }

  function caption(): string {
    if (latest && !dish.available) return 'Sold out';
    if (!hasChoice) return dish.portions[0]?.size ?? '';
    return latest ? lines.map(({ qty, portion }) => `${qty} ${portion}`).join(', ') : 'Half or full';
  }

  return (
    <View className="items-center gap-1" style={{ pointerEvents: 'box-none' }}>
      <View className={classes('min-w-28 flex-row items-center rounded-control border', box)} style={shadows.raised}>
        {latest && (
          <>
            <Tappable
              aria-label={`Remove one ${dish.name}`}
              disabled={!online}
              onPress={() => setCartQty(latest, latest.qty - 1)}
              className="-m-px min-h-target w-target items-center justify-center rounded-control"
            >
              <Icon icon={Minus} size={16} strokeWidth={3} color={color} />
            </Tappable>
            <Text variant="strong" color={color} aria-live="polite" className="grow text-center">
              {itemCount(lines)}
            </Text>
          </>
        )}
        <Tappable
          aria-label={latest ? `Add one ${dish.name}` : dish.available ? `Add ${dish.name}` : `Sold out: ${dish.name}`}
          disabled={!canAdd}
          onPress={addOne}
          className={classes(
            '-m-px min-h-target items-center justify-center rounded-control',
            latest ? 'w-target' : 'grow px-2',
          )}
        >
          {latest ? (
            <Icon icon={Plus} size={16} strokeWidth={3} color={canAdd ? color : 'mist'} />
          ) : (
            <Text variant="strong" weight="extrabold" color={color}>
              {dish.available ? 'Add' : 'Sold out'}
            </Text>
          )}
        </Tappable>
      </View>
      <Text variant="caption" color="muted" numberOfLines={1} className="min-h-4 text-center">
        {caption()}
      </Text>
    </View>
  );
}
