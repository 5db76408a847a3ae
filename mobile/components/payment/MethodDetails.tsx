import type { PaymentMethod } from '@chicken-mutton/core';
import AtSign from 'lucide-react-native/icons/at-sign';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { FormField } from '@/components/ui/FormField';
import type { Glyph } from '@/components/ui/Icon';
import { SAMPLE_RULES, slashedExpiry, spacedCardNumber } from '@/lib/payments/sample-details';

const BANKS = ['State Bank of India', 'HDFC Bank', 'ICICI Bank', 'Axis Bank'];
const WALLETS = ['PhonePe', 'Amazon Pay', 'MobiKwik'];

// A demo must not invite the browser or the phone to fill in, or remember, a real card.
const UNREMEMBERED = { autoComplete: 'off', autoCorrect: false, importantForAutofill: 'no' } as const;

function CardFields(): ReactElement {
  const digits = { ...UNREMEMBERED, inputMode: 'numeric' } as const;
  return (
    <>
      <FormField
        name="cardNumber"
        rule={SAMPLE_RULES.cardNumber}
        format={spacedCardNumber}
        label="Card number"
        icon={CreditCard}
        {...digits}
      />
      <View className="flex-row gap-3">
        <FormField
          name="expiry"
          rule={SAMPLE_RULES.expiry}
          format={slashedExpiry}
          label="Expiry"
          placeholder="MM/YY"
          className="flex-1"
          {...digits}
        />
        <FormField
          name="securityCode"
          rule={SAMPLE_RULES.securityCode}
          label="CVV"
          maxLength={4}
          className="flex-1"
          {...digits}
        />
      </View>
    </>
  );
}

function Providers({ label, icon, names }: { label: string; icon: Glyph; names: string[] }): ReactElement {
  const [chosen, setChosen] = useState(names[0]);
  return (
    <View role="radiogroup" aria-label={label}>
      {names.map((name) => (
        <Choice key={name} icon={icon} title={name} selected={name === chosen} onPress={() => setChosen(name)} />
      ))}
    </View>
  );
}

/** What each online method asks for in the demo's sheet. */
export function MethodDetails({ method }: { method: PaymentMethod }): ReactElement {
  if (method === 'card') return <CardFields />;
  if (method === 'netbanking') return <Providers label="Your bank" icon={Landmark} names={BANKS} />;
  if (method === 'wallet') return <Providers label="Your wallet" icon={Wallet} names={WALLETS} />;
  return (
    <FormField
      name="upiId"
      rule={SAMPLE_RULES.upiId}
      label="UPI ID"
      hint="A real payment would now ask for approval in your UPI app."
      icon={AtSign}
      inputMode="email"
      autoCapitalize="none"
      {...UNREMEMBERED}
    />
  );
}
