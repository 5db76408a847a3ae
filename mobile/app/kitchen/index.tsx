import type { ReactElement } from 'react';
import { Later } from '@/components/shell/Later';

export default function KitchenBoardRoute(): ReactElement {
  return <Later screen="kitchenBoard" />;
}
