import { STATUS_LABELS, wasCalledOff, type OrderStatus } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';

export function StatusPill({ status }: { status: OrderStatus }): ReactElement {
  const tone = wasCalledOff(status) ? 'danger' : status === 'delivered' ? 'success' : 'brand';
  return <Badge label={STATUS_LABELS[status]} tone={tone} />;
}
