import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import type { ReactElement } from 'react';
import { Later } from '@/components/shell/Later';
import { RoleGate } from '@/components/shell/RoleGate';
import { RoleTabs } from '@/components/shell/RoleTabs';

const TABS = [
  { name: 'index', label: 'Orders', icon: ClipboardList },
  { name: 'menu', label: 'Menu', icon: UtensilsCrossed },
];

export default function KitchenLayout(): ReactElement {
  return (
    <RoleGate allow="kitchen">
      <Later screen="kitchenSync" unseen />
      <RoleTabs tabs={TABS} />
    </RoleGate>
  );
}
