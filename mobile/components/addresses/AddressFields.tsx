import { FIELDS, type Coverage, type Point } from '@chicken-mutton/core';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { PinPicker } from '@/components/map/PinPicker';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { pincodeIn, type AddressValues } from '@/lib/addresses/form';
import { useCoverage } from '@/lib/coverage/hooks';

function lookUpHint({ data, isError }: UseQueryResult<Coverage>): string | undefined {
  if (!data) return isError ? 'We could not look up this PIN code. Type the city and state.' : undefined;
  if (!data.city) return 'We do not deliver to this PIN code yet.';
  const place = `${data.city}, ${data.state}`;
  if (data.served) return `${place} · We deliver here`;
  return `${place} · ${data.kitchenClosed ? 'Its kitchen is closed just now' : 'We do not deliver here yet'}`;
}

function MapPinField({ centre }: { centre: Point }): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<AddressValues, 'pin'>({ name: 'pin' });
  return (
    <View className="gap-1.5">
      <Text variant="label">Map pin (optional)</Text>
      <PinPicker value={value} centre={centre} onChange={onChange} />
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {error.message}
        </Text>
      )}
    </View>
  );
}

/** The lines of an address, for any form whose values include `AddressValues`. */
export function AddressFields(): ReactElement {
  const { setValue, setFocus, clearErrors } = useFormContext<AddressValues>();
  const pincode = pincodeIn(useWatch<AddressValues, 'pincode'>({ name: 'pincode' }));
  const lookUp = useCoverage(pincode);
  const area = lookUp.data;
  // `errorUpdateCount` keeps the typed fields in place while a failed look-up is tried again.
  const lookUpFailed = area ? !area.city : lookUp.errorUpdateCount > 0;
  const centre = area && area.lat !== null && area.lng !== null ? { lat: area.lat, lng: area.lng } : null;

  /** A pin left over from another PIN code would send the rider to the old door. */
  function leaveOldPlace(typed: string): void {
    if (pincodeIn(typed) === pincode) return;
    setValue('pin', null);
    setValue('city', '');
    setValue('state', '');
    clearErrors(['pin', 'city', 'state']);
  }

  return (
    <>
      <FormField
        name="line1"
        rule={FIELDS.line1}
        label="House or flat"
        placeholder="Flat number and building"
        autoComplete="address-line1"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('line2')}
      />
      <FormField
        name="line2"
        rule={FIELDS.line2}
        label="Street (optional)"
        autoComplete="address-line2"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('landmark')}
      />
      <FormField
        name="landmark"
        rule={FIELDS.landmark}
        label="Landmark (optional)"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('pincode')}
      />
      <FormField
        name="pincode"
        rule={FIELDS.pincode}
        label="PIN code"
        icon={MapPin}
        inputMode="numeric"
        autoComplete="postal-code"
        hint={lookUpHint(lookUp)}
        trailing={lookUp.isLoading ? <Spinner /> : area?.served ? <Icon icon={CircleCheck} color="success" /> : null}
        onChangeText={leaveOldPlace}
      />
      {lookUpFailed && (
        <View className="flex-row gap-3">
          <FormField name="city" rule={FIELDS.city} label="City" autoCapitalize="words" className="flex-1" />
          <FormField name="state" rule={FIELDS.state} label="State" autoCapitalize="words" className="flex-1" />
        </View>
      )}
      {centre && <MapPinField key={pincode} centre={centre} />}
    </>
  );
}
