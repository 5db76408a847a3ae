import { formatRupees, type Cart, type Coverage, type Menu } from '@chicken-mutton/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { itemsText } from '@/components/orders/labels';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { shadows } from '@/constants/theme';
import { reviewCart, type CartReview } from '@/lib/cart/review';
import { useCart } from '@/store/cart';

const ARROW = <Icon icon={ChevronRight} size={18} strokeWidth={3} color="white" />;

function remarkOn({ obstacle, bill }: CartReview): string {
  switch (obstacle?.kind) {
    case undefined:
      return bill.deliveryFeePaise > 0 ? 'With delivery and tax' : 'With tax. Free delivery';
    case 'no_area':
    case 'not_served':
      return 'We do not deliver here yet';
    case 'kitchen_closed':
      return 'The kitchen is closed';
    case 'other_kitchen':
      return 'From another kitchen';
    case 'sold_out':
      return `Sold out: ${obstacle.changes.dropped.map(({ name }) => name).join(', ')}`;
    case 'price_changed':
      return 'A price has changed';
    case 'below_minimum':
      return `Add ${formatRupees(obstacle.shortfallPaise)} more to order`;
  }
}

interface CartBarProps {
  area: Coverage;
  menu?: Menu;
}

const Bar = memo(function Bar({ cart, area, menu }: CartBarProps & { cart: Cart }): ReactElement | null {
  if (cart.lines.length === 0) return null;
  const items = itemsText(cart.lines);
  const review = reviewCart(cart, area, menu);
  // Until the cart can be ordered, the remark has no room to explain charges, and the minimum counts dishes alone.
  const total = formatRupees(review.obstacle ? review.bill.subtotalPaise : review.bill.totalPaise);
  const remark = remarkOn(review);

  return (
    <View className="absolute inset-x-0 bottom-3 items-center px-gutter" style={{ pointerEvents: 'box-none' }}>
      <Tappable
        aria-label={`View cart, ${items}, ${total}. ${remark}`}
        onPress={() => router.push('/cart')}
        className="min-h-[60px] w-full max-w-page flex-row-reverse items-center gap-1 rounded-card bg-ink py-2 pl-4 pr-3"
        style={shadows.floating}
      >
        {ARROW}
        <Text variant="strong" color="white">
          View cart
        </Text>
        <View className="flex-1 pr-2">
          <Text variant="strong" weight="extrabold" color="white">{`${items} · ${total}`}</Text>
          <Text variant="caption" color="mist" numberOfLines={1}>
            {remark}
          </Text>
        </View>
      </Tappable>
    </View>
  );
});

export function CartBar(props: CartBarProps): ReactElement {
  // The stepper answers a tap in the next frame, and the bar follows it.
  return <Bar cart={useDeferredValue(useCart())} {...props} />;
}
