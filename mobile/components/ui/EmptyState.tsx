import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { IconTile, type Glyph } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone = 'brand', action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-6 py-6">
      <IconTile icon={icon} tone={tone} large />
      <Text variant="title" level={2} className="mt-5 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="mt-1.5 max-w-[320px] text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-6 min-w-[200px] max-w-full" {...action} />}
    </View>
  );
}
