import { billFor, formatRupees, type Coverage } from '@chicken-mutton/core';
import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { portionOfDish } from '@/components/orders/labels';
import { Banner } from '@/components/ui/Banner';
import type { Obstacle } from '@/lib/cart/review';
import { setArea } from '@/store/area';
import { replaceCart, setCartQty, useCart } from '@/store/cart';
import { CartChangesDialog } from './CartChangesDialog';

type Notice = ComponentProps<typeof Banner>;

interface ObstacleNoticeProps {
  obstacle: Obstacle;
  area: Coverage | null;
  /** How to have it delivered somewhere else. */
  elsewhere: Notice['action'];
}

/** Says why the cart cannot be ordered as it is, and offers the way forward. */
export function ObstacleNotice({ obstacle, area, elsewhere }: ObstacleNoticeProps): ReactElement {
  const lines = useCart((cart) => cart.lines);
  const [asking, setAsking] = useState(false);
  const place = [area?.city, area?.pincode].filter(Boolean).join(' ');

  /** The menu and the cart follow the delivery address, so that they show its kitchen and its minimum. */
  function adoptArea(): void {
    if (area) setArea(area);
  }

  function addMore(): void {
    adoptArea();
    router.dismissTo('/home');
  }

  function notice(): Notice {
    switch (obstacle.kind) {
      case 'no_area':
        return { title: 'Where should we deliver?', action: elsewhere };
      case 'not_served':
      case 'kitchen_closed':
        return {
          icon: MapPinOff,
          title: 'Not yet in your area',
          message:
            obstacle.kind === 'kitchen_closed'
              ? 'The kitchen is closed just now. Your cart will be here when it opens.'
              : `We do not deliver to ${place || 'where you are'} yet.`,
          action: elsewhere,
        };
      case 'other_kitchen':
        return {
          title: `Another kitchen cooks for ${place}`,
          message: 'Its dishes and prices may differ.',
          action: { label: 'Move my cart there', onPress: () => setAsking(true) },
        };
      case 'sold_out': {
        const [first, ...others] = obstacle.changes.dropped;
        const one = first && others.length === 0;
        return {
          tone: 'danger',
          title: one
            ? `${portionOfDish(first)} is ${first.reason === 'sold_out' ? 'sold out' : 'off the menu'}`
            : `${others.length + 1} items are no longer available`,
          action: {
            label: one ? 'Remove it' : 'Remove them',
            onPress: () => obstacle.changes.dropped.forEach((line) => setCartQty(line, 0)),
          },
        };
      }
      case 'price_changed': {
        const [was, now] = [lines, obstacle.changes.lines].map((priced) =>
          formatRupees(billFor(priced, area?.deliveryFeePaise ?? 0).totalPaise),
        );
        return {
          title: 'Prices have changed',
          message: `The total is now ${now} instead of ${was}.`,
          action: { label: `Agree to ${now}`, onPress: () => replaceCart(obstacle.kitchenId, obstacle.changes.lines) },
        };
      }
      case 'below_minimum':
        return {
          tone: 'brand',
          title: `${formatRupees(obstacle.shortfallPaise)} short of the ${formatRupees(obstacle.minOrderPaise)} minimum`,
          action: { label: 'Add a dish', onPress: addMore },
        };
    }
  }

  return (
    <>
      <Banner tone="warning" {...notice()} />
      {asking && obstacle.kind === 'other_kitchen' && (
        <CartChangesDialog
          title="Move your cart?"
          message={`An order comes from one kitchen. This is your cart at the one for ${place}.`}
          changes={obstacle.changes}
          allowEmpty
          confirmLabel={obstacle.changes.lines.length > 0 ? 'Move my cart' : 'Empty my cart'}
          onClose={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            adoptArea();
            replaceCart(obstacle.kitchenId, obstacle.changes.lines);
          }}
        />
      )}
    </>
  );
}
