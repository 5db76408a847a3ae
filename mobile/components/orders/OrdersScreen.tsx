import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { OrdersOnTheirWay } from '@/components/tracking/OrdersOnTheirWay';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAccountsOffered } from '@/lib/config';
import { useSession } from '@/store/session';
import { OrderHistory } from './OrderHistory';

export function OrdersScreen(): ReactElement {
  const { user } = useSession();
  const accountsOffered = useAccountsOffered();
  if (user) {
    return (
      <Screen title="Orders" scroll={false}>
        <OrderHistory />
      </Screen>
    );
  }
  return (
    <Screen title="Orders">
      <OrdersOnTheirWay />
      {accountsOffered ? (
        <EmptyState
          icon={ReceiptText}
          title="Sign in to keep your orders"
          message="An account keeps every bill and lets you reorder in a tap. As a guest, you see an order here while it is on its way."
          action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
        />
      ) : (
        <EmptyState
          icon={ReceiptText}
          title="Your orders show here"
          message="Each one stays from when you place it until it arrives."
          action={{ label: 'See the menu', onPress: () => router.navigate('/home') }}
        />
      )}
      <Button label="Lost track of a guest order?" variant="link" onPress={() => router.push('/help')} />
    </Screen>
  );
}
