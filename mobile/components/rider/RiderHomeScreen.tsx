import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function RiderHomeScreen(): ReactElement {
  return <Screen title="Deliveries">{null}</Screen>;
}
