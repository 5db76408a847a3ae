import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { tones, type Tone } from '@/components/ui/tones';

export const ALERT_MARGINS = 'mx-gutter mb-2';

interface AlertStripProps {
  icon: Glyph;
  text: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** A banner of one row, since several can be up at once and the tickets need the room. */
export function AlertStrip({ icon, text, tone = 'warning', action }: AlertStripProps): ReactElement {
  const { ground, color } = tones[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      className={classes('min-h-target flex-row items-center gap-2.5 rounded-control px-3.5', ground, ALERT_MARGINS)}
    >
      <Icon icon={icon} color={color} />
      <Text weight="bold" color={color} className="flex-1 py-1.5">
        {text}
      </Text>
      {action && (
        <Tappable onPress={action.onPress} className="min-h-target max-w-[45%] justify-center">
          <Text weight="bold" color={color} className="underline">
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}
