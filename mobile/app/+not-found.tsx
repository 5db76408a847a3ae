import type { ReactElement } from 'react';
import { Later } from '@/components/shell/Later';

export default function NotFoundRoute(): ReactElement {
  return <Later screen="notFound" />;
}
