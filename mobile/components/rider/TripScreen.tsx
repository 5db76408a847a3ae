import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function TripScreen(): ReactElement {
  return <Screen title="Trip">{null}</Screen>;
}
