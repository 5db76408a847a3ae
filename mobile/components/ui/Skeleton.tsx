import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { classes } from './classes';

/** A grey block, sized by `className`, standing where content is about to appear. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View aria-hidden className={classes('rounded-control bg-line web:motion-safe:animate-pulse', className)} />;
}

/** A loading list of cards. `label` says what is loading. */
export function SkeletonCards({ label, count = 3 }: { label: string; count?: number }): ReactElement {
  return (
    <View role="progressbar" aria-label={label} aria-busy className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Skeleton className="h-5 w-1/2" />
          <Skeleton className="h-3.5 w-full" />
          <Skeleton className="h-3.5 w-2/3" />
        </Card>
      ))}
    </View>
  );
}
