import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';

/** Phones read a list in the order that it is drawn; see the web twin. */
export function useReadingOrder<Row>(_list: RefObject<FlashListRef<Row> | null>): (() => void) | undefined {
  return undefined;
}
