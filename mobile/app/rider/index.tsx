import type { ReactElement } from 'react';
import { Later } from '@/components/shell/Later';

export default function RiderHomeRoute(): ReactElement {
  return <Later screen="riderHome" />;
}
