import { FIELDS, type Address, type User } from '@chicken-mutton/core';
import type { UseQueryResult } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { labelIcon } from '@/components/addresses/AddressCard';
import { AddressFields } from '@/components/addresses/AddressFields';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { IconTile } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { addressText } from '@/lib/addresses/form';
import { errorText } from '@/lib/api/errors';
import { needsContactPhone, type CheckoutValues } from '@/lib/checkout/form';

const PHONE_FIELD = {
  rule: FIELDS.phone,
  label: 'Mobile number',
  hint: 'For the rider to call you.',
  icon: Phone,
  inputMode: 'tel',
  autoComplete: 'tel',
} as const;

export function GuestDetails(): ReactElement {
  const { setFocus } = useFormContext<CheckoutValues>();
  return (
    <>
      <Card title="Your details">
        <FormField
          name="guestName"
          rule={FIELDS.name}
          label="Your name"
          icon={UserRound}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('guestPhone')}
        />
        <FormField name="guestPhone" {...PHONE_FIELD} enterKeyHint="next" onSubmitEditing={() => setFocus('line1')} />
      </Card>
      <Card title="Deliver to">
        <AddressFields />
      </Card>
    </>
  );
}

interface AccountDetailsProps {
  user: User;
  addresses: UseQueryResult<Address[]>;
  address: Address | undefined;
  onChoose: () => void;
}

export function AccountDetails({ user, addresses, address, onChoose }: AccountDetailsProps): ReactElement {
  return (
    <Card title="Deliver to">
      {addresses.data ? (
        <Tappable onPress={onChoose} className="min-h-target flex-row items-center gap-3 rounded-control">
          <IconTile icon={address ? labelIcon(address.label) : MapPin} tone="brand" />
          <View className="flex-1">
            <Text variant="strong">{address?.label ?? 'No address yet'}</Text>
            <Text variant="label" weight="medium" color="muted">
              {address ? addressText(address) : 'Tell us where to bring your order.'}
            </Text>
          </View>
          <Text weight="bold" color="brand-strong">
            {address ? 'Change' : 'Choose'}
          </Text>
        </Tappable>
      ) : addresses.isError ? (
        <Banner
          tone="danger"
          title="Your addresses did not load"
          message={errorText(addresses.error)}
          action={{ label: 'Try again', onPress: () => void addresses.refetch() }}
        />
      ) : (
        <Skeleton className="h-11 w-full" />
      )}
      {needsContactPhone(user) && <FormField name="contactPhone" {...PHONE_FIELD} />}
    </Card>
  );
}
