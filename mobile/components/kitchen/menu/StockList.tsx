import { CATEGORIES, type Category, type Dish, type Menu } from '@chicken-mutton/core';
import SearchX from 'lucide-react-native/icons/search-x';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { CATEGORY_LABELS } from '@/components/menu/labels';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { List, type ListRef } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { useOnline } from '@/lib/api/online';
import { isSearch } from '@/lib/menu/listing';
import { searchDishes } from '@/lib/menu/search';
import { useMenuSwitches } from '@/lib/menu/switches';
import { OpenSwitch } from './OpenSwitch';
import { StockRow } from './StockRow';

type Shelf = 'all' | Category | 'soldOut';
const SHELVES: Shelf[] = ['all', 'soldOut', ...CATEGORIES];
const SHELF_LABELS: Record<Shelf, string> = { all: 'All', soldOut: 'Sold out', ...CATEGORY_LABELS };

const isOn = (shelf: Shelf, dish: Dish): boolean =>
  shelf === 'all' || (shelf === 'soldOut' ? !dish.available : dish.category === shelf);

export function StockList({ menu }: { menu: Menu }): ReactElement {
  const online = useOnline();
  const switches = useMenuSwitches(menu);
  const [query, setQuery] = useState('');
  const [shelf, setShelf] = useState<Shelf>('all');
  const list = useRef<ListRef<Dish>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query, shelf]);

  const found = isSearch({ query }) ? searchDishes(menu.dishes, query) : menu.dishes;
  const failures = Object.values(switches.failures).filter(Boolean).join('\n');

  function showAll(): void {
    setQuery('');
    setShelf('all');
  }

  const empty =
    menu.dishes.length === 0 ? (
      <EmptyState icon={UtensilsCrossed} title="No dishes yet" message="They appear once the owner imports the menu." />
    ) : (
      <EmptyState
        icon={SearchX}
        title={shelf === 'soldOut' && !query ? 'Nothing is sold out' : 'No dish matches'}
        action={{ label: 'Show all dishes', variant: 'secondary', onPress: showAll }}
      />
    );

  // They scroll with the dishes: pinned under the alerts, they would leave a small phone no room for the list.
  const controls = (
    <>
      <View className="gap-2 px-gutter">
        <OpenSwitch kitchen={menu.kitchen} open={switches.isOpen} disabled={!online} onChange={switches.setOpen} />
        <SearchField label="Search dishes" value={query} onChangeText={setQuery} />
      </View>
      <View role="radiogroup" aria-label="Dishes shown">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-1.5 px-gutter py-1.5"
        >
          {SHELVES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={`${SHELF_LABELS[option]} ${found.filter((dish) => isOn(option, dish)).length}`}
              selected={option === shelf}
              onPress={() => setShelf(option)}
            />
          ))}
        </ScrollView>
      </View>
    </>
  );

  return (
    <>
      {failures ? (
        <Banner
          compact
          className="mx-gutter mb-2"
          tone="danger"
          message={failures}
          action={{ label: 'Dismiss', onPress: switches.dismissFailures }}
        />
      ) : null}
      <List
        ref={list}
        data={found.filter((dish) => isOn(shelf, dish))}
        keyExtractor={({ id }) => id}
        renderItem={({ item: dish }) => (
          <StockRow
            dish={dish}
            available={switches.isAvailable(dish)}
            disabled={!online}
            onChange={(available) => switches.setAvailable(dish, available)}
          />
        )}
        ListHeaderComponent={controls}
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
