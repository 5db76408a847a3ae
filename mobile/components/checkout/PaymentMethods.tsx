import type { PaymentMethod } from '@chicken-mutton/core';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PAYMENT_METHOD_LABELS } from '@/components/orders/labels';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import type { Glyph } from '@/components/ui/Icon';
import { chooseMethod } from '@/store/checkout';

/** In the order shown. */
const METHODS: { method: PaymentMethod; icon: Glyph; detail?: string }[] = [
  { method: 'cod', icon: Banknote, detail: 'Pay the rider at your door' },
  { method: 'upi', icon: Smartphone, detail: 'With any UPI app' },
  { method: 'card', icon: CreditCard },
  { method: 'netbanking', icon: Landmark },
  { method: 'wallet', icon: Wallet },
];

export function PaymentMethods({ offered, chosen }: { offered: PaymentMethod[]; chosen: PaymentMethod }): ReactElement {
  return (
    <Card title="Pay with">
      <View role="radiogroup" aria-label="Payment method" className="-my-2">
        {METHODS.filter(({ method }) => offered.includes(method)).map(({ method, ...look }) => (
          <Choice
            key={method}
            {...look}
            title={PAYMENT_METHOD_LABELS[method]}
            selected={method === chosen}
            onPress={() => chooseMethod(method)}
          />
        ))}
      </View>
    </Card>
  );
}
