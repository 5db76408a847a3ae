import type { ReactElement } from 'react';
import { Later } from '@/components/shell/Later';

export default function KitchenMenuRoute(): ReactElement {
  return <Later screen="kitchenMenu" />;
}
