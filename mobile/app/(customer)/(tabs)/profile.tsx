import type { ReactElement } from 'react';
import { Later } from '@/components/shell/Later';

export default function ProfileRoute(): ReactElement {
  return <Later screen="profile" />;
}
