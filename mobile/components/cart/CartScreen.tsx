import { formatRupees, itemCount } from '@chicken-mutton/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BillSummary } from '@/components/orders/BillSummary';
import { itemsText } from '@/components/orders/labels';
import { ReorderNotice } from '@/components/orders/ReorderNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/lib/api/online';
import { useCartReview } from '@/lib/cart/hooks';
import type { CartReview } from '@/lib/cart/review';
import { useArea } from '@/store/area';
import { useCart } from '@/store/cart';
import { useOrderUnderWay } from '@/store/placement';
import { CartLineRow } from './CartLineRow';
import { EmptyCart } from './EmptyCart';
import { ObstacleNotice } from './ObstacleNotice';
import { SignInLink } from './SignInLink';

const openCheckout = (): void => router.navigate('/checkout');

function CartFooter({ bill, obstacle }: CartReview): ReactElement {
  const area = useArea();
  const online = useOnline();
  const empty = useCart((cart) => cart.lines.length === 0);

  if (useOrderUnderWay()) {
    return (
      <>
        <Banner tone="warning" title="Your last order is not finished" message="Settle it before placing another." />
        <Button label="Finish that order" onPress={openCheckout} />
      </>
    );
  }
  if (empty) return <Button label="Checkout" disabled />;

  const short = obstacle?.kind === 'below_minimum' && `add ${formatRupees(obstacle.shortfallPaise)} more`;
  const elsewhere = { label: 'Change delivery area', onPress: () => router.push('/area') };
  return (
    <>
      {obstacle && online && <ObstacleNotice obstacle={obstacle} area={area} elsewhere={elsewhere} />}
      <Button
        label={obstacle && !short ? 'Checkout' : `Checkout · ${short || formatRupees(bill.totalPaise)}`}
        disabled={obstacle !== undefined}
        onPress={openCheckout}
      />
    </>
  );
}

export function CartScreen(): ReactElement {
  const lines = useCart((cart) => cart.lines);
  const area = useArea();
  const online = useOnline();
  const { dishes, ...review } = useCartReview(area);
  const count = itemCount(lines);
  const place = area?.kitchenId ? ` for ${area.city} ${area.pincode}` : '';

  return (
    <Screen
      title="Cart"
      subtitle={count > 0 ? itemsText(lines) + place : undefined}
      back
      actions={<SignInLink />}
      banner={<OfflineBanner message="You can change your cart once you are back online." />}
      footer={<CartFooter {...review} />}
    >
      {count === 0 ? (
        <EmptyCart />
      ) : (
        <>
          <ReorderNotice />
          <Card flush>
            <View role="list" aria-label="Dishes in your cart">
              {lines.map((line) => (
                <CartLineRow key={`${line.dishId} ${line.portion}`} line={line} dishes={dishes} readOnly={!online} />
              ))}
            </View>
            <Button
              variant="link"
              icon={Plus}
              label="Add more dishes"
              className="m-1"
              onPress={() => router.dismissTo('/home')}
            />
          </Card>
          <Card title="Bill">
            <BillSummary bill={review.bill} />
            {!area?.kitchenId && (
              <Text variant="caption" color="muted">
                The delivery fee depends on the area, and is added once you choose one that we serve.
              </Text>
            )}
          </Card>
        </>
      )}
    </Screen>
  );
}
