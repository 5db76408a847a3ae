import { CATEGORIES, type Category, type Coverage, type Menu } from '@chicken-mutton/core';
import { memo, useCallback, useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OrderAgainCard } from '@/components/orders/OrderAgainCard';
import { OrdersOnTheirWay } from '@/components/tracking/OrdersOnTheirWay';
import { classes } from '@/components/ui/classes';
import { Segments } from '@/components/ui/Segments';
import { useAfterFirstPaint } from '@/lib/after-first-paint';
import { DISH_FILTERS, dishesIn, groupDishes, isSearch, rowsOf } from '@/lib/menu/listing';
import type { DishFilter, MenuView } from '@/lib/menu/listing';
import { useOfflinePictures } from '@/lib/menu/offline-pictures';
import { AreaNotice } from './AreaNotice';
import { useAddDish } from './dish-actions';
import { DishList, type DishListHandle } from './DishList';
import { GroupHeading } from './GroupHeading';
import { CATEGORY_ICONS, CATEGORY_LABELS } from './labels';
import type { MenuLayout } from './layout';
import { MenuChips } from './MenuChips';
import { NoDishes } from './NoDishes';
import { useDishSheet } from './sheet/use-dish-sheet';

const SECTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value], icon: CATEGORY_ICONS[value] }));
const ALL_FILTERS = Object.keys(DISH_FILTERS) as DishFilter[];

interface MenuBrowserProps extends MenuLayout {
  area: Coverage;
  menu: Menu;
  query: string;
  onQuery: (query: string) => void;
}

/** A menu that has dishes: its sections, filters and groups over the list, and the dish sheet. */
export const MenuBrowser = memo(function MenuBrowser(props: MenuBrowserProps): ReactElement {
  const { area, menu, query, onQuery, columns, size } = props;
  const { dishes, kitchen } = menu;
  const [category, setCategory] = useState<Category>(() =>
    dishes.some((dish) => dish.category === 'chicken') ? 'chicken' : 'mutton',
  );
  const [filters, setFilters] = useState<readonly DishFilter[]>([]);
  const [groupInView, setGroupInView] = useState<string | null>(null);
  const list = useRef<DishListHandle>(null);
  const { open, sheet } = useDishSheet(dishes);
  const { add, question } = useAddDish();
  const actions = useMemo(() => ({ open, add }), [open, add]);
  useOfflinePictures(dishes);
  const showsChips = useAfterFirstPaint();

  // A control answers in the next frame, and the list follows it.
  const listedCategory = useDeferredValue(category);
  const listedFilters = useDeferredValue(filters);
  const view = useMemo(
    () => ({ category: listedCategory, filters: listedFilters, query }),
    [listedCategory, listedFilters, query],
  );
  const searching = isSearch(view);
  const groups = useMemo(() => {
    const shown = dishesIn(dishes, view);
    return isSearch(view) ? [{ title: null, dishes: shown }] : groupDishes(shown);
  }, [dishes, view]);
  const rows = useMemo(() => rowsOf(groups, columns), [groups, columns]);
  const titles = useMemo(() => (groups.length > 1 ? groups.flatMap(({ title }) => title ?? []) : []), [groups]);
  const offered = useMemo(
    () => ALL_FILTERS.filter((filter) => filters.includes(filter) || dishes.some(DISH_FILTERS[filter])),
    [dishes, filters],
  );

  useEffect(() => list.current?.scrollToTop(), [category, filters, query]);

  const change = useCallback(
    (next: Partial<MenuView>): void => {
      if (next.category) setCategory(next.category);
      if (next.filters) setFilters(next.filters);
      if (next.query) onQuery(next.query);
      setGroupInView(null);
    },
    [onQuery],
  );
  const toggle = useCallback(
    (filter: DishFilter) =>
      change({
        filters: filters.includes(filter) ? filters.filter((other) => other !== filter) : [...filters, filter],
      }),
    [change, filters],
  );
  const jump = useCallback((group: string): void => {
    setGroupInView(group);
    list.current?.jumpTo(group);
  }, []);

  const hasChips = offered.length + titles.length > 0;
  const hasHeadings = rows[0]?.kind === 'heading';
  const notices = useMemo(
    () => (
      <View className={classes('px-gutter', !hasHeadings && 'pb-3')}>
        {!area.served && (
          <View className="mt-3">
            <AreaNotice area={area} kitchen={kitchen} />
          </View>
        )}
        <OrdersOnTheirWay />
        <OrderAgainCard />
      </View>
    ),
    [area, kitchen, hasHeadings],
  );
  const found = groups[0]?.dishes.length ?? 0;
  const resultCount = <View aria-live="polite">{found > 0 && <GroupHeading title="Results" count={found} />}</View>;

  return (
    <>
      <View className={classes('border-b border-line bg-white', columns === 2 && 'flex-row items-center')}>
        {!searching && (
          <Segments
            label="Menu sections"
            options={SECTIONS}
            value={category}
            onChange={(chosen) => change({ category: chosen })}
            className={columns === 2 ? 'my-2 ml-gutter w-[280px]' : classes('mx-gutter mt-2', !hasChips && 'mb-2')}
          />
        )}
        {hasChips && !showsChips && <View className="h-[52px]" />}
        {hasChips && showsChips && (
          <MenuChips
            offered={offered}
            filters={filters}
            onToggle={toggle}
            groups={titles}
            groupInView={titles.find((title) => title === groupInView) ?? titles[0]}
            onJump={jump}
          />
        )}
      </View>
      <DishList
        ref={list}
        rows={rows}
        columns={columns}
        size={size}
        actions={actions}
        header={searching ? resultCount : notices}
        empty={rows.length > 0 ? null : <NoDishes dishes={dishes} view={view} onChange={change} />}
        onGroupInView={setGroupInView}
      />
      {sheet}
      {question}
    </>
  );
});
