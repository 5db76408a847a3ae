import { router, useIsFocused } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/store/session';
import { DeleteDataDialog } from './DeleteDataDialog';
import { GuestCard, IdentityCard } from './IdentityCard';
import { NotificationsRow } from './NotificationsRow';
import { SignOutDialog } from './SignOutDialog';

export function ProfileScreen(): ReactElement {
  const { user } = useSession();
  const [asking, setAsking] = useState<'sign-out' | 'delete' | null>(null);
  const stopAsking = (): void => setAsking(null);
  // A late answer to an order opens its tracking, which a dialog left open here would cover.
  if (!useIsFocused() && asking) stopAsking();

  return (
    <Screen
      title="Profile"
      actions={<IconButton icon={Settings} label="Settings" variant="white" onPress={() => router.push('/settings')} />}
      banner={<OfflineBanner />}
    >
      {user ? <IdentityCard user={user} /> : <GuestCard />}
      {user && (
        <RowGroup title="Ordering">
          <Row icon={MapPin} title="Addresses" onPress={() => router.push('/addresses')} />
          <Row icon={ReceiptText} title="Orders" onPress={() => router.navigate('/orders')} />
        </RowGroup>
      )}
      <RowGroup title="App">
        <NotificationsRow />
        <Row icon={LifeBuoy} title="Help" onPress={() => router.push('/help')} />
      </RowGroup>
      <RowGroup title={user ? 'Account' : 'Privacy'}>
        {user && <Row icon={LogOut} title="Sign out" danger onPress={() => setAsking('sign-out')} />}
        <Row icon={Trash} title="Delete my data" danger onPress={() => setAsking('delete')} />
      </RowGroup>
      {asking === 'sign-out' && <SignOutDialog onClose={stopAsking} />}
      {asking === 'delete' && <DeleteDataDialog onClose={stopAsking} />}
    </Screen>
  );
}
