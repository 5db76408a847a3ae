import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from './classes';
import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** No padding or gaps, for content that runs to the edges. */
  flush?: boolean;
}

export function Card({ title, flush = false, className, children, ...props }: CardProps): ReactElement {
  return (
    <View
      className={classes(
        'rounded-card border border-line bg-white',
        flush ? 'overflow-hidden' : 'gap-3 p-4',
        className,
      )}
      {...props}
    >
      {title ? (
        <Text variant="strong" level={2}>
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={classes('h-px bg-line', className)} />;
}
