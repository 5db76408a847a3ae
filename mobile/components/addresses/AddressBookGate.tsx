import type { Address } from '@chicken-mutton/core';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useAddresses } from '@/lib/addresses/hooks';
import { useAddressDraft } from '@/store/address-draft';
import { useCheckoutChoices } from '@/store/checkout';
import { useSession } from '@/store/session';

interface AddressBookGateProps {
  title: string;
  children: (addresses: Address[]) => ReactElement;
}

/** Stands in for an address screen until there is an account and its addresses have loaded. */
export function AddressBookGate({ title, children }: AddressBookGateProps): ReactElement {
  const { user } = useSession();
  const { data, error, refetch } = useAddresses();
  const draftLoaded = useAddressDraft.useLoaded();
  const choicesLoaded = useCheckoutChoices.useLoaded();
  if (user && data && draftLoaded && choicesLoaded) return children(data);

  return (
    <Screen title={title} back>
      {!user ? (
        <EmptyState
          icon={MapPin}
          title="Sign in to save addresses"
          message="As a guest, you give your address at Checkout."
          action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
        />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonCards label="Loading your addresses" count={2} />
      )}
    </Screen>
  );
}
