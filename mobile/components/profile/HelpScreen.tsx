import { DAY_MS, GUEST_DATA_LIFETIME_MS } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { HelpContacts } from './HelpContacts';

// Must stay true to docs/privacy.md.
const COLLECTED = {
  'Name, phone and e-mail':
    'To sign you in and to reach you about an order. The kitchen sees your name and phone, and so does your rider during the delivery.',
  'Addresses, map pins and notes': 'To cook your order as you asked and bring it to your door.',
  'Your location':
    'Sent once to find your area, if you allow it. It is stored only if you make it an address’s map pin. Typing a PIN code works just as well.',
  'Orders and payments':
    'Dishes, amounts, times, the payment method and the provider’s reference are kept for tax records and refunds. Card numbers never reach us.',
  'Deleting it': `“Delete my data” in Profile removes your account and addresses, and takes your details off your orders. A guest’s details go after ${GUEST_DATA_LIFETIME_MS / DAY_MS} days in any case.`,
};

export function HelpScreen(): ReactElement {
  return (
    <Screen title="Help" back="/profile">
      <HelpContacts />
      <Text variant="strong" level={2} className="mt-2">
        Lost track of a guest order?
      </Text>
      <Card>
        <Text color="muted">
          A guest’s order can be tracked only on the device that placed it. If the app is reinstalled or its data is
          cleared, tracking is lost, but the order still comes. Contact us with the phone number that you gave, and we
          will tell you where it is.
        </Text>
      </Card>
      <Text variant="strong" level={2} className="mt-2">
        What we collect, and why
      </Text>
      <Card>
        {Object.entries(COLLECTED).map(([what, why]) => (
          <View key={what} className="gap-0.5">
            <Text weight="bold" level={3}>
              {what}
            </Text>
            <Text color="muted">{why}</Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}
