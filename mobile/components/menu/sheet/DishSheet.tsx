import { addToCart, CART_LIMIT_MESSAGES, formatRupees, lineFor, MAX_LINE_QTY } from '@chicken-mutton/core';
import type { Dish, Portion } from '@chicken-mutton/core';
// Modules otherwise run on first use. This has the libraries start up when loaded ahead, not on the first tap.
import '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Stepper } from '@/components/ui/Stepper';
import { useOnline } from '@/lib/api/online';
import { useCartLinesOf } from '@/lib/menu/in-cart';
import { useCart } from '@/store/cart';
import { useAddDish } from '../dish-actions';
import { DishDetails } from './DishDetails';
import { PortionChoice } from './PortionChoice';
import { Sheet, type SheetHandle } from './Sheet';

/** Why not even one of this portion can be added, if so. Another kitchen's cart is asked about on adding instead. */
function useObstacle(dish: Dish, portion: Portion): string | undefined {
  const online = useOnline();
  const line = lineFor(dish, portion.name, 1);
  const limit = useCart((cart) => line && addToCart(cart, dish.kitchenId, line).limit);
  if (!dish.available) return 'This dish is sold out for now.';
  if (!online) return 'You are offline. Reconnect to add this dish.';
  return limit && limit !== 'other_kitchen' ? CART_LIMIT_MESSAGES[limit] : undefined;
}

export function DishSheet({ dish, onClosed }: { dish: Dish; onClosed: () => void }): ReactElement {
  const sheet = useRef<SheetHandle>(null);
  const lines = useCartLinesOf(dish.id);
  const [chosen, setChosen] = useState(lines.at(-1)?.portion);
  const [wanted, setWanted] = useState(1);
  const portion = dish.portions.find(({ name }) => name === chosen) ?? (dish.portions[0] as Portion);
  // Closing at once, with no slide, leaves no moment in which a second tap could add it again.
  const { add, question } = useAddDish(onClosed);

  const held = lines.find((line) => line.portion === portion.name)?.qty ?? 0;
  const qty = Math.max(1, Math.min(wanted, MAX_LINE_QTY - held));
  const obstacle = useObstacle(dish, portion);
  const tooMany = `${CART_LIMIT_MESSAGES.line_full}${held > 0 ? ` Your cart already has ${held}.` : ''}`;
  const notice = obstacle ?? (wanted > qty ? tooMany : undefined);

  const footer = (
    <View className="gap-2.5 px-gutter py-3">
      {notice ? <Banner tone="warning" message={notice} /> : null}
      <View className="flex-row gap-2.5">
        <Stepper name={dish.name} value={qty} min={1} disabled={Boolean(obstacle)} onChange={setWanted} />
        <Button
          label={`Add to cart · ${formatRupees(qty * portion.pricePaise)}`}
          disabled={Boolean(obstacle)}
          onPress={() => add(dish, portion.name, qty)}
          className="flex-1"
        />
      </View>
      {question}
    </View>
  );

  return (
    <Sheet ref={sheet} footer={footer} onClosed={onClosed}>
      <DishDetails dish={dish} onClose={() => sheet.current?.close()}>
        <PortionChoice portions={dish.portions} chosen={portion.name} onChoose={setChosen} lines={lines} />
      </DishDetails>
    </Sheet>
  );
}
