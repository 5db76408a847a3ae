import { useDeferredValue } from 'react';

/** False in a component's first render and true straight after, for parts that must not hold the rest up. */
export function useAfterFirstPaint(): boolean {
  return useDeferredValue(true, false);
}
