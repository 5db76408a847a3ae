import type { Order, OrderStatus } from '@chicken-mutton/core';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useServerNow } from '@/lib/api/clock';
import { dueAt, formatWait, reachedAt } from '@/lib/staff/waiting';

const TICK_MS = 5_000;

/** Holds its own clock, so that a tick redraws this badge and not the card around it. */
export function WaitingBadge({ order, since }: { order: Order; since: OrderStatus }): ReactElement {
  const now = useServerNow(TICK_MS);
  const waited = formatWait(now - reachedAt(order, since));
  if (now > (dueAt(order) ?? Infinity)) return <Badge tone="danger" icon={AlarmClock} label={`Overdue · ${waited}`} />;
  return <Badge icon={Clock} label={waited} />;
}
