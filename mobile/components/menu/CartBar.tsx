import { formatRupees, itemCount, shortfallPaise, subtotalOf } from '@chicken-mutton/core';
import type { Cart, Coverage, Menu } from '@chicken-mutton/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { shadows } from '@/constants/theme';
import { useCart } from '@/store/cart';

const ARROW = <Icon icon={ChevronRight} size={18} strokeWidth={3} color="white" />;

/** The first thing that stands between this cart and an order, if anything does. */
function remarkOn(cart: Cart, area: Coverage, menu: Menu | undefined): string {
  if (cart.kitchenId !== area.browseKitchenId) return 'From another kitchen';
  const soldOut = menu?.dishes.find(({ id, available }) => !available && cart.lines.some((line) => line.dishId === id));
  if (soldOut) return `Sold out: ${soldOut.name}`;
  if (!area.served) return area.kitchenClosed ? 'The kitchen is closed' : 'We do not deliver here yet';
  const shortfall = shortfallPaise(subtotalOf(cart.lines), area.minOrderPaise ?? 0);
  if (shortfall > 0) return `Add ${formatRupees(shortfall)} more to order`;
  return area.deliveryFeePaise ? 'Plus delivery and tax' : 'Plus tax. Free delivery';
}

export const CartBar = memo(function CartBar({ area, menu }: { area: Coverage; menu?: Menu }): ReactElement | null {
  const cart = useCart();
  const count = itemCount(cart.lines);
  if (count === 0) return null;
  const items = `${count} ${count === 1 ? 'item' : 'items'}`;
  const total = formatRupees(subtotalOf(cart.lines));
  const remark = remarkOn(cart, area, menu);

  return (
    <View className="absolute inset-x-0 bottom-3 items-center px-gutter" style={{ pointerEvents: 'box-none' }}>
      <Tappable
        aria-label={`View cart, ${items}, ${total}. ${remark}`}
        onPress={() => router.push('/cart')}
        className="min-h-[60px] w-full max-w-page flex-row items-center gap-1 rounded-card bg-ink py-2 pl-4 pr-3"
        style={shadows.floating}
      >
        <View className="flex-1 pr-2">
          <Text variant="strong" weight="extrabold" color="white">{`${items} · ${total}`}</Text>
          <Text variant="caption" color="mist" numberOfLines={1}>
            {remark}
          </Text>
        </View>
        <Text variant="strong" color="white">
          View cart
        </Text>
        {ARROW}
      </Tappable>
    </View>
  );
});
