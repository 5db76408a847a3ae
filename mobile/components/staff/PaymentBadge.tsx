import { formatRupees, type Order } from '@chicken-mutton/core';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';

/** Staff only ever see orders that are paid or are to be paid in cash. */
export function PaymentBadge({ order }: { order: Order }): ReactElement {
  const total = formatRupees(order.totalPaise);
  if (order.paymentStatus === 'cod_due') return <Badge tone="warning" icon={Banknote} label={`Cash ${total}`} />;
  return <Badge tone="success" icon={Check} label={`Paid ${total}`} />;
}
