import { FIELDS, formatRupees, type Bill, type CartLine, type PaymentMethod } from '@chicken-mutton/core';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { ObstacleNotice } from '@/components/cart/ObstacleNotice';
import { SignInLink } from '@/components/cart/SignInLink';
import { BillSummary } from '@/components/orders/BillSummary';
import { itemsText, PAYMENT_METHOD_LABELS } from '@/components/orders/labels';
import { OrderLines } from '@/components/orders/OrderLines';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { pincodeIn } from '@/lib/addresses/form';
import { deliveryAddress, useAddresses } from '@/lib/addresses/hooks';
import { useOnline } from '@/lib/api/online';
import { useCartReview } from '@/lib/cart/hooks';
import { orderRequestOf, startingValues, valuesToKeep, type CheckoutValues } from '@/lib/checkout/form';
import { placeOrder } from '@/lib/checkout/place-order';
import { useRefusal } from '@/lib/checkout/refusals';
import { useConfig } from '@/lib/config';
import { useCoverage } from '@/lib/coverage/hooks';
import { statedPincode, useArea } from '@/store/area';
import { useCart } from '@/store/cart';
import { chooseAddress, useCheckoutChoices } from '@/store/checkout';
import { clearSetback, useProgress } from '@/store/placement';
import { useSession } from '@/store/session';
import { AddressPopup } from './AddressPopup';
import { AccountDetails, GuestDetails } from './DeliveryDetails';
import { NewTotalDialog } from './NewTotalDialog';
import { PaymentMethods } from './PaymentMethods';
import { SetbackNotice } from './SetbackNotice';

const CASH_ONLY: PaymentMethod[] = ['cod'];

export function CheckoutForm(): ReactElement {
  const { user } = useSession();
  const online = useOnline();
  const browsed = useArea();
  const lines = useCart((cart) => cart.lines);
  const sending = useProgress((progress) => progress.sending !== null);
  const setback = useProgress((progress) => progress.setback);
  const [choosingAddress, setChoosingAddress] = useState(false);

  const form = useForm<CheckoutValues>({
    defaultValues: startingValues(useCheckoutChoices.getState().typed, user, statedPincode(browsed)),
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => useCheckoutChoices.setState({ typed: valuesToKeep(values, user) }),
      }),
    [form, user],
  );

  const addresses = useAddresses();
  const addressId = useCheckoutChoices((choices) => choices.addressId);
  const address = deliveryAddress(addresses.data ?? [], addressId, browsed?.pincode);
  const typedPincode = pincodeIn(useWatch({ control: form.control, name: 'pincode' }));
  const pincode = user ? address?.pincode : typedPincode;
  // Until the address's own area is known, the one being browsed gives the estimate. The server guards the total.
  const ownArea = useCoverage(pincode).data;
  const area = ownArea ?? browsed;
  const review = useCartReview(area);
  const obstacle = ownArea || pincode === browsed?.pincode ? review.obstacle : undefined;
  const refusal = useRefusal(form, obstacle);

  const config = useConfig();
  const offered = config.data?.paymentMethods ?? CASH_ONLY;
  const lastMethod = useCheckoutChoices((choices) => choices.method);
  const paymentMethod = lastMethod && offered.includes(lastMethod) ? lastMethod : 'cod';
  const loading = config.isLoading || (user !== null && !addresses.data);

  function submit(agreed: CartLine[], { totalPaise }: Bill): void {
    clearSetback();
    if (user && !address) return setChoosingAddress(true);
    const account = user && address ? { user, address } : undefined;
    void form.handleSubmit((values) => {
      if (account) chooseAddress(account.address.id);
      return placeOrder(orderRequestOf(values, { lines: agreed, totalPaise, paymentMethod, account }), agreed);
    })();
  }

  function agreeAndOrder(repriced: CartLine[], bill: Bill): void {
    useCart.setState({ lines: repriced });
    submit(repriced, bill);
  }

  const elsewhere = user
    ? { label: 'Choose another address', onPress: () => setChoosingAddress(true) }
    : { label: 'Change the PIN code', onPress: () => form.setFocus('pincode') };
  const newTotal = refusal?.lines &&
    refusal.bill && { message: refusal.message, lines: refusal.lines, bill: refusal.bill };

  return (
    <Screen
      title="Checkout"
      subtitle={`${itemsText(lines)} · ${PAYMENT_METHOD_LABELS[paymentMethod]}`}
      actions={<SignInLink />}
      back="/cart"
      banner={<OfflineBanner message="You can place your order once you are back online." />}
      footer={
        <>
          {setback && !newTotal && <SetbackNotice setback={setback} offered={offered} />}
          {obstacle && online && <ObstacleNotice obstacle={obstacle} area={area} elsewhere={elsewhere} />}
          <Button
            label={obstacle ? 'Place order' : `Place order · ${formatRupees(review.bill.totalPaise)}`}
            disabled={!online || loading || obstacle !== undefined}
            busy={sending}
            onPress={() => submit(lines, review.bill)}
          />
        </>
      }
    >
      <FormProvider {...form}>
        {user ? (
          <AccountDetails
            user={user}
            addresses={addresses}
            address={address}
            onChoose={() => setChoosingAddress(true)}
          />
        ) : (
          <GuestDetails />
        )}
        <PaymentMethods offered={offered} chosen={paymentMethod} />
        <Card title="Your order">
          <OrderLines lines={lines} />
          <FormField
            name="note"
            rule={FIELDS.note}
            label="Note for the kitchen (optional)"
            placeholder="Less spicy, no onions…"
            autoComplete="off"
            multiline
          />
          <Divider />
          <BillSummary bill={review.bill} />
        </Card>
      </FormProvider>
      {choosingAddress && (
        <AddressPopup addresses={addresses.data ?? []} chosen={address} onClose={() => setChoosingAddress(false)} />
      )}
      {newTotal && <NewTotalDialog {...newTotal} onAgree={agreeAndOrder} />}
    </Screen>
  );
}
