import Headset from 'lucide-react-native/icons/headset';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Row, RowGroup } from '@/components/ui/Row';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { errorText } from '@/lib/api/errors';
import { useConfig } from '@/lib/config';
import { callNumber } from '@/lib/device/links';
import { useMenu } from '@/lib/menu/hooks';
import { useArea } from '@/store/area';
import { showToast } from '@/store/toast';

function writeTo(email: string): void {
  Linking.openURL(`mailto:${email}`).catch(() => showToast(`This device has no mail app. Write to ${email}.`));
}

/** The kitchen that serves the chosen area, and the owner's support contacts. */
export function HelpContacts(): ReactElement | null {
  const { data: config, error, refetch } = useConfig();
  const kitchen = useMenu(useArea()?.kitchenId).data?.kitchen;

  if (!config && !kitchen) {
    return error ? (
      <Banner
        tone="danger"
        title="Our contact details did not load"
        message={errorText(error)}
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    ) : (
      <SkeletonCards label="Loading our contact details" count={1} />
    );
  }

  const kitchenPhone = kitchen?.phone;
  const { phone, email } = config?.support ?? {};
  if (!kitchenPhone && !kitchen?.address && !phone && !email) return null;
  return (
    <RowGroup title="Contact us">
      {kitchenPhone ? (
        <Row icon={Phone} title="Call the kitchen" detail={kitchenPhone} onPress={() => callNumber(kitchenPhone)} />
      ) : null}
      {phone && phone !== kitchenPhone ? (
        <Row icon={Headset} title="Call support" detail={phone} onPress={() => callNumber(phone)} />
      ) : null}
      {email ? <Row icon={Mail} title="E-mail support" detail={email} onPress={() => writeTo(email)} /> : null}
      {kitchen?.address ? <Row icon={Store} title={kitchen.name} detail={kitchen.address} /> : null}
    </RowGroup>
  );
}
