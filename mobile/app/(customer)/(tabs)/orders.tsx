import type { ReactElement } from 'react';
import { Later } from '@/components/shell/Later';

export default function OrdersRoute(): ReactElement {
  return <Later screen="orders" />;
}
