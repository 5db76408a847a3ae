import type { Order } from '@chicken-mutton/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/Row';
import { callNumber } from '@/lib/device/links';

/** Where the order goes and to whom. Whatever has been blanked is left out. */
export function DeliveryDetails({ order }: { order: Order }): ReactElement | null {
  const { addressSnapshot: address, customerName, contactPhone, note } = order;
  const kitchenPhone = order.kitchen.phone;
  if (!address) return null;
  const rest = [address.line2, address.landmark, `${address.city} ${address.pincode}`].filter(Boolean).join(', ');
  return (
    <RowGroup>
      <Row icon={MapPin} title={address.line1} detail={rest} />
      {customerName && <Row icon={User} title={customerName} detail={contactPhone ?? undefined} />}
      {note && <Row icon={MessageSquareText} title="Your note" detail={note} />}
      {kitchenPhone && (
        <Row icon={Phone} title="Call the kitchen" detail={kitchenPhone} onPress={() => callNumber(kitchenPhone)} />
      )}
    </RowGroup>
  );
}
