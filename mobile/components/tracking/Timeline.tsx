import { STATUS_LABELS, wasCalledOff, type Order } from '@chicken-mutton/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/lib/time';
import { stepsOf, type Step } from '@/lib/tracking/story';
import { STATUS_ICONS } from './status-icons';

function Dot({ status, state }: Step): ReactElement {
  const current = wasCalledOff(status) ? 'bg-danger' : status === 'delivered' ? 'bg-success' : 'bg-brand';
  const ground = { done: 'bg-success-tint', current, 'to-come': 'bg-fill' }[state];
  const color = ({ done: 'success', current: 'white', 'to-come': 'hint' } as const)[state];
  return (
    <View className={classes('h-7 w-7 items-center justify-center rounded-full', ground)}>
      <Icon icon={state === 'done' ? Check : STATUS_ICONS[status]} size={15} color={color} strokeWidth={2.5} />
    </View>
  );
}

function StepRow({ step, last }: { step: Step; last: boolean }): ReactElement {
  const { status, state, at } = step;
  const time = at && formatClock(at);
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${STATUS_LABELS[status]}, ${state === 'to-come' ? 'still to come' : (time ?? 'done')}`}
      aria-current={state === 'current' ? 'step' : undefined}
      className="flex-row gap-3"
    >
      <View className="items-center">
        <Dot {...step} />
        {!last && <View className={classes('min-h-3 w-0.5 flex-1', state === 'done' ? 'bg-success' : 'bg-line')} />}
      </View>
      <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3 pt-1">
        <Text weight={state === 'current' ? 'extrabold' : 'semibold'} color={state === 'to-come' ? 'hint' : 'ink'}>
          {STATUS_LABELS[status]}
        </Text>
        {time ? (
          <Text variant="label" weight="medium" color="muted">
            {time}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function Timeline({ order }: { order: Order }): ReactElement {
  const steps = stepsOf(order);
  return (
    <Card title="Progress">
      <View role="list" aria-label="Timeline">
        {steps.map((step, index) => (
          <StepRow key={step.status} step={step} last={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}
