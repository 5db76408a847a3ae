import {
  CART_LIMIT_MESSAGES,
  formatRupees,
  matchLines,
  MAX_LINE_QTY,
  type CartLine,
  type Dish,
} from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DishPicture } from '@/components/menu/DishPicture';
import { PORTION_LABELS, portionOfDish } from '@/components/orders/labels';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { NonVegMark } from '@/components/ui/NonVegMark';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { setCartQty } from '@/store/cart';
import { showToast } from '@/store/toast';
import { DROPPED_LABELS } from './CartChangesDialog';

interface CartLineRowProps {
  line: CartLine;
  /** The menu to check the line against; empty until it has loaded. */
  dishes: Dish[];
  readOnly: boolean;
}

export function CartLineRow({ line, dishes, readOnly }: CartLineRowProps): ReactElement {
  const { dishId, name, portion, qty, unitPricePaise } = line;
  const changes = dishes.length > 0 ? matchLines([line], dishes) : undefined;
  const dropped = changes?.dropped[0];
  const repriced = changes?.repriced[0];
  const dish = dishes.find(({ id }) => id === (changes?.lines[0]?.dishId ?? dishId));
  const fullName = portionOfDish(line);

  function changeQty(next: number): void {
    if (next > MAX_LINE_QTY) showToast(CART_LIMIT_MESSAGES.line_full);
    else setCartQty(line, next);
  }

  return (
    <View role="listitem" aria-label={fullName} className="flex-row gap-3 border-b border-line p-4">
      <DishPicture dish={dish ?? line} className="h-[72px] w-[72px] rounded-control" />
      <View className="flex-1 gap-1">
        <View className="flex-row gap-2">
          <View className="pt-[3px]">
            <NonVegMark size={15} />
          </View>
          <Text variant="strong" color={dropped ? 'muted' : 'ink'} className="flex-1">
            {name}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {`${PORTION_LABELS[portion]} · ${formatRupees(unitPricePaise)} each`}
        </Text>
        {dropped && <Badge label={DROPPED_LABELS[dropped.reason]} tone="danger" className="self-start" />}
        {repriced && (
          <Badge label={`Now ${formatRupees(repriced.nowPaise)} each`} tone="warning" className="self-start" />
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Text variant="strong" color={dropped ? 'muted' : 'ink'}>
            {formatRupees(qty * unitPricePaise)}
          </Text>
          {dropped ? (
            <Button
              compact
              variant="secondary"
              label="Remove"
              aria-label={`Remove ${fullName}`}
              disabled={readOnly}
              onPress={() => setCartQty(line, 0)}
            />
          ) : (
            <Stepper className="ml-auto" name={fullName} value={qty} disabled={readOnly} onChange={changeQty} />
          )}
        </View>
      </View>
    </View>
  );
}
