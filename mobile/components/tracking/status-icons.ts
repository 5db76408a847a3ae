import type { Order, OrderStatus } from '@chicken-mutton/core';
import Check from 'lucide-react-native/icons/check';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Motorbike from 'lucide-react-native/icons/motorbike';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import type { Glyph } from '@/components/ui/Icon';
import { awaitsPayment } from '@/lib/tracking/story';

export const STATUS_ICONS: Record<OrderStatus, Glyph> = {
  placed: ReceiptText,
  accepted: ChefHat,
  preparing: CookingPot,
  ready: ShoppingBag,
  picked_up: Motorbike,
  delivered: Check,
  rejected: X,
  cancelled: X,
};

export function iconFor(order: Order): Glyph {
  return awaitsPayment(order) ? Wallet : STATUS_ICONS[order.status];
}
