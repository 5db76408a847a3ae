import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CartChangesDialog } from '@/components/cart/CartChangesDialog';
import type { Reordering } from '@/lib/reorder/hooks';

const OTHER_KITCHEN = 'Another of our kitchens cooks for the area you are in now, so these come from its menu.';
const REPLACES_CART = 'The dishes that are in your cart now will be taken out.';

/** Asks the question that a reorder raised, if it raised one. */
export function ReorderDialog({ question, agree, decline }: Reordering): ReactElement | null {
  if (!question) return null;
  const { offer, otherKitchen, replacesCart } = question;

  if (offer.lines.length === 0) {
    return (
      <CartChangesDialog
        title="Nothing left to reorder"
        message={otherKitchen ? OTHER_KITCHEN : undefined}
        changes={offer}
        allowEmpty
        confirmLabel="Browse the menu"
        onConfirm={() => {
          decline();
          router.navigate('/home');
        }}
        onClose={decline}
      />
    );
  }
  return (
    <CartChangesDialog
      title={otherKitchen ? 'Order from another kitchen?' : 'Replace your cart?'}
      message={[otherKitchen && OTHER_KITCHEN, replacesCart && REPLACES_CART].filter(Boolean).join(' ')}
      changes={offer}
      confirmLabel={replacesCart ? 'Replace cart' : 'Fill my cart'}
      onConfirm={agree}
      onClose={decline}
    />
  );
}
