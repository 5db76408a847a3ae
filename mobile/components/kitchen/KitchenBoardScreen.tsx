import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function KitchenBoardScreen(): ReactElement {
  return <Screen title="Orders">{null}</Screen>;
}
