import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Freeze } from 'react-freeze';

const SETTLE_MS = 300;

/** FlashList reuses rows wherever they stand in the document, which scrambles them for Tab and for screen readers. */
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
 * True while another screen covers this one. It trails the router by one commit: a list must not suspend within a
 * navigation, nor wake before its screen is showing again.
 */
function useCovered(): boolean {
  const inFront = useIsFocused();
  const [covered, setCovered] = useState(false);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the extra commit is the purpose
  useLayoutEffect(() => setCovered(!inFront), [inFront]);
  return covered;
}

/**
 * FlashList with its rows kept in reading order. It is also frozen while covered: in a hidden screen every row
 * measures zero, so it would draw them all and lose its place.
 */
export function List<Row>({ ref, ...props }: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  const covered = useCovered();
  useImperativeHandle(ref, () => list.current as FlashListRef<Row>);

  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const keepReadingOrder = useCallback(() => {
    const scroller: HTMLElement | undefined = list.current?.getScrollableNode();
    clearTimeout(timer.current);
    if (scroller?.querySelector(':focus-visible')) sortRows(scroller);
    else if (scroller) timer.current = setTimeout(() => sortRows(scroller), SETTLE_MS);
  }, []);

  return (
    <Freeze freeze={covered}>
      <FlashList ref={list} {...props} onCommitLayoutEffect={keepReadingOrder} />
    </Freeze>
  );
}
