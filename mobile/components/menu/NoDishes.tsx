import type { Dish } from '@chicken-mutton/core';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { dishesIn, isSearch, type MenuView } from '@/lib/menu/listing';
import { suggestSearches } from '@/lib/menu/search';
import { capitalised, CATEGORY_ICONS, countDishes } from './labels';

interface NoDishesProps {
  dishes: Dish[];
  view: MenuView;
  onChange: (change: Partial<MenuView>) => void;
}

/** Says why the list is empty, and offers the shortest way back to some food. */
export function NoDishes({ dishes, view, onChange }: NoDishesProps): ReactElement {
  const hidden = dishesIn(dishes, { ...view, filters: [] }).length;
  if (hidden > 0) {
    return (
      <EmptyState
        icon={SlidersHorizontal}
        title={`Nothing ${view.filters.join(' and ')} here`}
        message={`Your filters are hiding ${countDishes(hidden)}.`}
        action={{ label: 'Clear filters', onPress: () => onChange({ filters: [] }) }}
      />
    );
  }

  if (!isSearch(view)) {
    const other = view.category === 'chicken' ? 'mutton' : 'chicken';
    return (
      <EmptyState
        icon={CATEGORY_ICONS[view.category]}
        title={`No ${view.category} on this menu`}
        action={{ label: `See the ${other} dishes`, onPress: () => onChange({ category: other }) }}
      />
    );
  }

  return (
    <View>
      <EmptyState
        icon={SearchX}
        title={`No dish matches “${view.query.trim()}”`}
        message="We looked through both chicken and mutton. Try one of these."
      />
      <View className="-mt-6 flex-row flex-wrap justify-center gap-x-2 px-gutter">
        {suggestSearches(dishes, view.query).map((query) => (
          <Chip key={query} label={capitalised(query)} selected onPress={() => onChange({ query, filters: [] })} />
        ))}
      </View>
    </View>
  );
}
