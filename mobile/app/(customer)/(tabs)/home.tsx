import type { ReactElement } from 'react';
import { Later } from '@/components/shell/Later';

export default function HomeRoute(): ReactElement {
  return <Later screen="home" />;
}
