import { MAX_SAVED_ADDRESSES, type Address } from '@chicken-mutton/core';
import { router, useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { AddressBookGate } from './AddressBookGate';
import { AddressCard } from './AddressCard';

function AddressBook({ addresses }: { addresses: Address[] }): ReactElement {
  const { from } = useLocalSearchParams<{ from?: string }>();
  const openForm = (id?: string): void => router.push({ pathname: '/address', params: { id, from } });
  const add = { label: 'Add address', icon: Plus, onPress: () => openForm() };
  const footer =
    addresses.length < MAX_SAVED_ADDRESSES ? (
      <Button {...add} />
    ) : (
      <Banner message={`You can save ${MAX_SAVED_ADDRESSES} addresses. Delete one to add another.`} />
    );

  return (
    <Screen
      title="Addresses"
      back={from === 'checkout' ? '/checkout' : '/profile'}
      banner={<OfflineBanner message="You can change your addresses once you are back online." />}
      footer={addresses.length > 0 && footer}
    >
      {addresses.length === 0 && (
        <EmptyState
          icon={MapPin}
          title="No saved addresses"
          message="Add one, and Checkout will have it ready."
          action={add}
        />
      )}
      {addresses.map((address) => (
        <AddressCard key={address.id} address={address} onEdit={() => openForm(address.id)} />
      ))}
    </Screen>
  );
}

export function AddressesScreen(): ReactElement {
  return <AddressBookGate title="Addresses">{(addresses) => <AddressBook addresses={addresses} />}</AddressBookGate>;
}
