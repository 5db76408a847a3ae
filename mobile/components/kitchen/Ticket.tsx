import { nextStatuses, STATUS_LABELS, type Order, type OrderStatus } from '@chicken-mutton/core';
import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PORTION_LABELS } from '@/components/orders/labels';
import { OrderNote } from '@/components/staff/OrderNote';
import { PaymentBadge } from '@/components/staff/PaymentBadge';
import { WaitingBadge } from '@/components/staff/WaitingBadge';
import { Button, type ButtonVariant } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { callNumber } from '@/lib/device/links';
import { useIsMoving } from '@/lib/kitchen/steps';
import { dueAt } from '@/lib/staff/waiting';
import { formatClock } from '@/lib/time';

export type OnMove = (order: Order, status: OrderStatus) => void;

const BUTTONS: Partial<Record<OrderStatus, { label?: string; variant: ButtonVariant }>> = {
  accepted: { label: 'Accept', variant: 'primary' },
  rejected: { label: 'Reject', variant: 'secondary' },
  ready: { variant: 'green' },
};

function TicketButtons({ order, onMove }: { order: Order; onMove: OnMove }): ReactElement {
  const busy = useIsMoving(order.id);
  const promisedAt = order.status === 'accepted' || order.status === 'preparing' ? dueAt(order) : undefined;
  // Reversed, to put the step forward at the right.
  const statuses = nextStatuses(order.status, 'kitchen').reverse();
  return (
    <View className="flex-row flex-wrap gap-2 border-t border-line p-3">
      {promisedAt ? (
        <Text variant="label" color="muted" className="self-center">{`Due ${formatClock(promisedAt)}`}</Text>
      ) : null}
      {statuses.map((status) => (
        <Button
          key={status}
          compact
          label={BUTTONS[status]?.label ?? `Mark ${STATUS_LABELS[status].toLowerCase()}`}
          variant={BUTTONS[status]?.variant ?? 'tinted'}
          busy={busy}
          className="max-w-full grow"
          onPress={() => onMove(order, status)}
        />
      ))}
      {statuses.length === 0 && (
        <Text variant="label" color="muted" className="flex-1 text-center">
          Waiting for a rider
        </Text>
      )}
    </View>
  );
}

function TicketLines({ order }: { order: Order }): ReactElement {
  return (
    <View role="list" className="gap-1.5">
      {order.lines.map(({ dishId, name, portion, qty }) => (
        <View key={`${dishId} ${portion}`} role="listitem" className="flex-row gap-1.5">
          <Text variant="strong" weight="extrabold" color="brand-strong" className="min-w-6">{`${qty}×`}</Text>
          <Text variant="strong" className="flex-1">
            {name}
          </Text>
          <Text variant="strong" weight="semibold" color="muted">
            {PORTION_LABELS[portion]}
          </Text>
        </View>
      ))}
    </View>
  );
}

export const Ticket = memo(function Ticket({ order, onMove }: { order: Order; onMove: OnMove }): ReactElement {
  const { number, note, customerName, contactPhone } = order;
  return (
    <Card flush role="group" aria-label={`Order ${number}`}>
      <View className="gap-2.5 p-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="title" level={3}>{`#${number}`}</Text>
          <WaitingBadge order={order} since="placed" />
        </View>
        <TicketLines order={order} />
        <OrderNote note={note} />
        <View className="flex-row items-center gap-2">
          <View className="flex-1 items-start gap-1">
            <Text variant="label" color="muted" className="max-w-full">
              {customerName}
            </Text>
            <PaymentBadge order={order} />
          </View>
          {contactPhone ? (
            <IconButton
              icon={Phone}
              label={`Call ${customerName ?? 'the customer'} on ${contactPhone}`}
              variant="filled"
              onPress={() => callNumber(contactPhone)}
            />
          ) : null}
        </View>
      </View>
      <TicketButtons order={order} onMove={onMove} />
    </Card>
  );
});
