import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { tones, type Tone } from './tones';

const icons: Record<Tone, Glyph> = {
  neutral: Info,
  brand: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** Puts the action beside the text, for where several can be up at once. */
  compact?: boolean;
  children?: ReactNode;
  className?: string;
}

export function Banner({
  tone = 'brand',
  icon = icons[tone],
  title,
  message,
  action,
  compact = false,
  children,
  className,
}: BannerProps): ReactElement {
  const { ground, color } = tones[tone];
  const link = action && (
    <Tappable
      onPress={action.onPress}
      className={classes('min-h-target justify-center', compact ? 'max-w-[45%]' : '-mb-3 -mt-1.5 self-start pr-4')}
    >
      <Text weight="bold" color={color} className="underline">
        {action.label}
      </Text>
    </Tappable>
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live={tone === 'danger' ? 'assertive' : 'polite'}
      className={classes(
        'flex-row gap-2.5 rounded-control px-3.5',
        compact ? 'min-h-target items-center' : 'py-3',
        ground,
        className,
      )}
    >
      <Icon icon={icon} color={color} />
      <View className={classes('flex-1 gap-0.5', compact && (message ? 'py-3' : 'py-1.5'))}>
        {title ? (
          <Text weight="bold" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? <Text color={title ? 'ink' : color}>{message}</Text> : null}
        {children}
        {!compact && link}
      </View>
      {compact && link}
    </View>
  );
}
