import type { Kitchen } from '@chicken-mutton/core';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconTile } from '@/components/ui/Icon';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { serverNow } from '@/lib/api/clock';
import { nextOpening } from '@/lib/menu/hours';
import { formatClock } from '@/lib/time';

function standing(kitchen: Kitchen, open: boolean): { title: string; detail: string; tone: Tone } {
  if (!open) return { title: 'Closed', detail: 'Nobody can order until you switch this on.', tone: 'danger' };
  const opening = nextOpening(kitchen, serverNow());
  if (opening)
    return { title: 'Outside opening hours', detail: `Orders start at ${formatClock(opening)}.`, tone: 'warning' };
  return { title: 'Open', detail: 'Customers can order.', tone: 'success' };
}

interface OpenSwitchProps {
  kitchen: Kitchen;
  open: boolean;
  disabled: boolean;
  onChange: (open: boolean) => void;
}

export function OpenSwitch({ kitchen, open, disabled, onChange }: OpenSwitchProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const { title, detail, tone } = standing(kitchen, open);
  return (
    <Card flush className="flex-row items-center gap-3 p-3">
      <IconTile icon={Store} tone={tone} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="label" weight="medium" color="muted">
          {detail}
        </Text>
      </View>
      <Switch
        label="Kitchen open"
        value={open}
        disabled={disabled}
        onChange={(value) => (value ? onChange(true) : setAsking(true))}
      />
      <ConfirmDialog
        visible={asking}
        title="Close the kitchen?"
        message="Nobody can order until you open it again. Orders already placed stay on your board."
        confirmLabel="Close kitchen"
        cancelLabel="Stay open"
        variant="danger"
        onClose={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          onChange(false);
        }}
      />
    </Card>
  );
}
