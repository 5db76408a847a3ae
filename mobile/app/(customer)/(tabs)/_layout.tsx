import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { RoleGate } from '@/components/shell/RoleGate';
import { RoleTabs } from '@/components/shell/RoleTabs';

const TABS = [
  { name: 'home', label: 'Home', icon: House },
  { name: 'orders', label: 'Orders', icon: ReceiptText },
  { name: 'profile', label: 'Profile', icon: UserRound },
];

export default function CustomerLayout(): ReactElement {
  return (
    <RoleGate allow="customer">
      <RoleTabs tabs={TABS} />
    </RoleGate>
  );
}
