import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type RefObject } from 'react';

const SETTLE_MS = 300;

function sortRows(scroller: HTMLElement): void {
  const holder = scroller.querySelector('[style*="position: absolute"][style*="top"]')?.parentElement;
  if (!holder) return;
  const rows = [...holder.children] as HTMLElement[];
  const sorted = [...rows].sort((a, b) => parseFloat(a.style.top) - parseFloat(b.style.top));
  if (sorted.every((row, index) => row === rows[index])) return;
  // Moving an element takes its focus away, so the others are moved around the one that has it.
  const fixed = Math.max(
    0,
    sorted.findIndex((row) => row.contains(document.activeElement)),
  );
  sorted[fixed]?.before(...sorted.slice(0, fixed));
  sorted[fixed]?.after(...sorted.slice(fixed + 1));
}

/**
 * FlashList reuses rows wherever they stand in the document, which scrambles the order for the Tab key and for
 * screen readers. Pass the result as its `onCommitLayoutEffect` to have them put back in the order seen.
 */
export function useReadingOrder<Row>(list: RefObject<FlashListRef<Row> | null>): (() => void) | undefined {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  return useCallback(() => {
    const scroller: HTMLElement | undefined = list.current?.getScrollableNode();
    clearTimeout(timer.current);
    if (scroller?.querySelector(':focus-visible')) sortRows(scroller);
    else if (scroller) timer.current = setTimeout(() => sortRows(scroller), SETTLE_MS);
  }, [list]);
}
