import { memo, useCallback, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { List, type ListRef, type ListRenderItem } from '@/components/ui/List';
import { useAfterFirstPaint } from '@/lib/after-first-paint';
import type { MenuRow } from '@/lib/menu/listing';
import type { DishActions } from './dish-actions';
import { DishCard } from './DishCard';
import { GroupHeading } from './GroupHeading';
import type { MenuLayout } from './layout';

// The last dish can be scrolled clear of the cart bar.
const CONTENT_STYLE = { paddingBottom: 92 };
// Rows are replaced wholesale by a search or a change of section; none of them should be held in place.
const NO_ANCHOR = { disabled: true };
// A screenful at once, since each further batch lays the page out again.
const FIRST_DRAW = { initialDrawBatchSize: 5 };
const keyOf = (row: MenuRow): string => row.key;
const kindOf = (row: MenuRow): string => row.kind;

export interface DishListHandle {
  scrollToTop: () => void;
  jumpTo: (group: string) => void;
}

interface DishListProps extends MenuLayout {
  ref: Ref<DishListHandle>;
  rows: MenuRow[];
  actions: DishActions;
  header: ReactElement | null;
  empty: ReactElement | null;
  onGroupInView: (group: string | null) => void;
}

export const DishList = memo(function DishList(props: DishListProps): ReactElement {
  const { ref, rows, columns, size, actions, header, empty, onGroupInView } = props;
  const list = useRef<ListRef<MenuRow>>(null);
  // A short last group cannot reach the top, so after a jump the chosen chip is trusted over the scroll position.
  const jumps = useRef(0);
  const scrolled = useRef(false);
  const drawsAhead = useAfterFirstPaint();

  useImperativeHandle(ref, () => ({
    scrollToTop() {
      // Scrolling makes a browser lay the page out, even when there is nowhere to go.
      if (scrolled.current) list.current?.scrollToTop({ animated: false });
    },
    async jumpTo(group) {
      jumps.current += 1;
      await list.current?.scrollToIndex({ index: rows.findIndex((row) => row.group === group), animated: false });
      jumps.current -= 1;
    },
  }));

  function followScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    scrolled.current = contentOffset.y > 0;
    if (jumps.current > 0 || !list.current || rows.length === 0) return;
    const atEnd = scrolled.current && contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    const first = Math.max(0, list.current.getFirstVisibleIndex());
    // The first visible row may be all but gone, so the one after it speaks for the screen.
    onGroupInView((atEnd ? rows.at(-1) : (rows[first + 1] ?? rows[first]))?.group ?? null);
  }

  const renderRow = useCallback<ListRenderItem<MenuRow>>(
    ({ item: row }) =>
      row.kind === 'heading' ? (
        <GroupHeading title={row.group} count={row.count} />
      ) : (
        <View className="flex-row gap-3 px-gutter pb-3">
          {row.dishes.map((dish, column) => (
            <DishCard key={column} dish={dish} size={size} actions={actions} />
          ))}
          {row.dishes.length < columns && <View className="flex-1 border border-transparent" />}
        </View>
      ),
    [actions, columns, size],
  );

  return (
    <List
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={kindOf}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      drawDistance={drawsAhead ? 250 : 0}
      overrideProps={FIRST_DRAW}
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      onScroll={followScroll}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});
