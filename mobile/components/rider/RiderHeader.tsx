import { formatRupees, type RiderQueue } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SignOutButton } from '@/components/staff/SignOutButton';
import { classes } from '@/components/ui/classes';
import { useShortScreen } from '@/components/ui/short-screen';
import { Text } from '@/components/ui/Text';
import { useOutbox } from '@/store/rider-outbox';
import { useSession } from '@/store/session';
import { listActions } from './RiderAlerts';

function Figure({ label, value = '–' }: { label: string; value?: string }): ReactElement {
  const short = useShortScreen();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className={classes('grow basis-32 rounded-card bg-ink-raised px-4', short ? 'py-1.5' : 'py-3')}
    >
      <Text variant={short ? 'heading' : 'display'} color="white">
        {value}
      </Text>
      <Text variant="label" weight="medium" color="mist">
        {label}
      </Text>
    </View>
  );
}

export function RiderHeader({ shift }: { shift: RiderQueue | undefined }): ReactElement {
  const { user } = useSession();
  const unsent = useOutbox((state) => state.actions);
  return (
    <View className="gap-3 px-gutter pb-4 pt-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="title" level={1} color="white">
            Deliveries
          </Text>
          <Text variant="label" weight="medium" color="mist" numberOfLines={1}>
            {user?.name}
          </Text>
        </View>
        <SignOutButton
          onDark
          message={
            shift?.active.length
              ? 'You are still carrying food. Customers will no longer see where you are.'
              : 'You will no longer see orders that are ready for pick-up.'
          }
          warning={
            unsent.length > 0
              ? `Not yet sent: ${listActions(unsent)}. If you sign out now, nothing is sent until you sign in again on this phone.`
              : undefined
          }
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Figure label="Delivered today" value={shift && String(shift.today.deliveries)} />
        <Figure label="Cash in hand" value={shift && formatRupees(shift.today.cashPaise)} />
      </View>
    </View>
  );
}
