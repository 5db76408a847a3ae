import type { ReactElement } from 'react';
import { AreaScreen } from '@/components/coverage/AreaScreen';
import { MenuScreen } from '@/components/menu/MenuScreen';
import { useArea } from '@/store/area';

/** The menu. Someone who signed in before choosing an area is asked for one first. */
export function HomeScreen(): ReactElement {
  const area = useArea();
  return area ? <MenuScreen area={area} /> : <AreaScreen onHome />;
}
