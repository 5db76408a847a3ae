import type { ReactElement } from 'react';
import { Later } from '@/components/shell/Later';

export default function TripRoute(): ReactElement {
  return <Later screen="trip" />;
}
