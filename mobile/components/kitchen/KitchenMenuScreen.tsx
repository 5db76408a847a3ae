import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function KitchenMenuScreen(): ReactElement {
  return <Screen title="Menu">{null}</Screen>;
}
