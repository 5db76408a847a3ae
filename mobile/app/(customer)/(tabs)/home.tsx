import type { ReactElement } from 'react';
import { AreaScreen } from '@/components/coverage/AreaScreen';
import { MenuScreen } from '@/components/menu/MenuScreen';
import { useArea } from '@/store/area';

export default function HomeRoute(): ReactElement {
  const area = useArea();
  return area ? <MenuScreen area={area} /> : <AreaScreen onHome />;
}
