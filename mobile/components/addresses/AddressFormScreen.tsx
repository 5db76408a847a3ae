import { FIELDS, type Address } from '@chicken-mutton/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { CoverageResult } from '@/components/coverage/CoverageResult';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import {
  addressInputOf,
  blankAddress,
  formFieldOf,
  pincodeIn,
  valuesOfAddress,
  type AddressValues,
} from '@/lib/addresses/form';
import { useSaveAddress } from '@/lib/addresses/hooks';
import { errorText, refusalOf } from '@/lib/api/errors';
import { useCoverage } from '@/lib/coverage/hooks';
import { goBack } from '@/lib/navigation';
import { useAddressDraft } from '@/store/address-draft';
import { statedPincode, useArea } from '@/store/area';
import { chooseAddress } from '@/store/checkout';
import { AddressBookGate } from './AddressBookGate';
import { labelIcon } from './AddressCard';
import { AddressFields } from './AddressFields';

const USUAL_LABELS = ['Home', 'Work'];

const dropDraft = (): void => useAddressDraft.setState({ draft: null });

interface AddressFormProps {
  title: string;
  address: Address | undefined;
  fromCheckout: boolean;
}

function AddressForm({ title, address, fromCheckout }: AddressFormProps): ReactElement {
  const id = address?.id ?? null;
  const areaPincode = statedPincode(useArea());
  const untouched = address ? valuesOfAddress(address) : blankAddress(areaPincode);
  const [restored, setRestored] = useState(() => {
    const { draft } = useAddressDraft.getState();
    return draft?.id === id ? draft.values : undefined;
  });
  const form = useForm<AddressValues>({ defaultValues: restored ?? untouched });
  const [label, pincode] = useWatch({ control: form.control, name: ['label', 'pincode'] });
  const coverage = useCoverage(pincodeIn(pincode)).data;
  const save = useSaveAddress(id);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && useAddressDraft.setState({ draft: { id, values: { ...values } } }),
      }),
    [form, id],
  );

  function discardDraft(): void {
    form.reset(untouched);
    setRestored(undefined);
    dropDraft();
  }

  function leave(saved: Address): void {
    dropDraft();
    if (!fromCheckout) return goBack('/addresses');
    chooseAddress(saved.id);
    router.dismissTo('/checkout');
  }

  function showBesideField(error: unknown): void {
    const field = formFieldOf(refusalOf(error, 'invalid_input')?.field ?? '');
    if (field in untouched) {
      form.setError(field as keyof AddressValues, { message: errorText(error) }, { shouldFocus: true });
    }
  }

  const submit = form.handleSubmit((values) =>
    save.mutate(addressInputOf(values), { onSuccess: leave, onError: showBesideField }),
  );

  return (
    <Screen
      title={title}
      back="/addresses"
      banner={<OfflineBanner message="What you type is kept until you can save it." />}
      footer={
        <>
          {save.isError && <Banner tone="danger" message={errorText(save.error)} />}
          <Button label="Save address" busy={save.isPending} onPress={() => void submit()} />
        </>
      }
    >
      {restored && (
        <Banner message="You had not saved these changes." action={{ label: 'Discard them', onPress: discardDraft }} />
      )}
      <FormProvider {...form}>
        <Card>
          <AddressFields />
          {coverage && !coverage.served && <CoverageResult coverage={coverage} />}
        </Card>
        <Card>
          <FormField name="label" rule={FIELDS.label} label="Label" autoComplete="off" autoCapitalize="words" />
          <View className="-my-1 flex-row flex-wrap gap-x-2">
            {USUAL_LABELS.map((usual) => (
              <Chip
                key={usual}
                label={usual}
                icon={labelIcon(usual)}
                selected={label === usual}
                onPress={() => form.setValue('label', usual, { shouldValidate: true })}
              />
            ))}
          </View>
        </Card>
      </FormProvider>
    </Screen>
  );
}

export function AddressFormScreen(): ReactElement {
  const { id, from } = useLocalSearchParams<{ id?: string; from?: string }>();
  const title = id ? 'Edit address' : 'New address';
  return (
    <AddressBookGate title={title}>
      {(addresses) => {
        const address = addresses.find((saved) => saved.id === id);
        if (id && !address) return <Redirect href="/addresses" />;
        return <AddressForm key={id} title={title} address={address} fromCheckout={from === 'checkout'} />;
      }}
    </AddressBookGate>
  );
}
