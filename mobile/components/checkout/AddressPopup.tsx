import type { Address } from '@chicken-mutton/core';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { AddressCard } from '@/components/addresses/AddressCard';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { chooseAddress } from '@/store/checkout';

interface AddressPopupProps {
  addresses: Address[];
  chosen: Address | undefined;
  onClose: () => void;
}

/** Picks among saved addresses. Adding one is deliberately not offered here: that lives under "Manage addresses". */
export function AddressPopup({ addresses, chosen, onClose }: AddressPopupProps): ReactElement {
  function leaveFor(href: Href): void {
    onClose();
    router.push(href);
  }

  function choose(id: string): void {
    chooseAddress(id);
    onClose();
  }

  return (
    <Dialog
      visible
      position="bottom"
      title="Delivery address"
      message={addresses.length === 0 ? 'You have none saved yet.' : undefined}
      onClose={onClose}
      footer={
        <Button
          label="Manage addresses"
          variant={addresses.length === 0 ? 'primary' : 'secondary'}
          onPress={() => leaveFor('/addresses?from=checkout')}
        />
      }
    >
      {addresses.map((address) => (
        <AddressCard
          key={address.id}
          address={address}
          choice={{ selected: address === chosen, onPress: () => choose(address.id) }}
          onEdit={() => leaveFor({ pathname: '/address', params: { id: address.id, from: 'checkout' } })}
        />
      ))}
    </Dialog>
  );
}
