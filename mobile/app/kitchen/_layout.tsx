import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import type { ReactElement } from 'react';
import { KitchenLiveSync } from '@/components/kitchen/KitchenLiveSync';
import { RoleGate } from '@/components/shell/RoleGate';
import { RoleTabs } from '@/components/shell/RoleTabs';

const TABS = [
  { name: 'index', label: 'Orders', icon: ClipboardList },
  { name: 'menu', label: 'Menu', icon: UtensilsCrossed },
];

export default function KitchenLayout(): ReactElement {
  return (
    <RoleGate allow="kitchen">
      <KitchenLiveSync />
      <RoleTabs tabs={TABS} />
    </RoleGate>
  );
}
