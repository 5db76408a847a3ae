import type { Category, Dish } from '@chicken-mutton/core';
import { searchDishes } from './search';

export const DISH_FILTERS = {
  mild: (dish: Dish): boolean => dish.heat === 'mild',
  boneless: (dish: Dish): boolean => dish.bone === 'boneless',
};
export type DishFilter = keyof typeof DISH_FILTERS;

/** What the customer has asked to see. A query searches both sections. */
export interface MenuView {
  category: Category;
  query: string;
  filters: readonly DishFilter[];
}

export interface DishGroup {
  title: string | null;
  dishes: Dish[];
}

export type MenuRow =
  | { kind: 'heading'; key: string; group: string; count: number }
  | { kind: 'dishes'; key: string; group: string | null; dishes: Dish[] };

export const isSearch = ({ query }: Pick<MenuView, 'query'>): boolean => query.trim() !== '';

export function dishesIn(dishes: readonly Dish[], view: MenuView): Dish[] {
  const found = isSearch(view)
    ? searchDishes(dishes, view.query)
    : dishes.filter(({ category }) => category === view.category);
  return found.filter((dish) => view.filters.every((filter) => DISH_FILTERS[filter](dish)));
}

/** Groups in the owner's order, with dishes that have none last. A menu without groups gets no headings. */
export function groupDishes(dishes: Dish[]): DishGroup[] {
  const titles = [...new Set(dishes.flatMap(({ group }) => group ?? []))];
  const groups: DishGroup[] = titles.map((title) => ({ title, dishes: dishes.filter(({ group }) => group === title) }));
  const others = dishes.filter(({ group }) => group === null);
  return others.length > 0 ? [...groups, { title: titles.length > 0 ? 'More dishes' : null, dishes: others }] : groups;
}

/** Lays groups out as the rows of one list, each with a heading or up to `columns` dishes. */
export function rowsOf(groups: DishGroup[], columns: number): MenuRow[] {
  return groups.flatMap(({ title: group, dishes }, position) => {
    const rows: MenuRow[] = [];
    if (group !== null && dishes.length > 0) {
      rows.push({ kind: 'heading', key: `heading ${position}`, group, count: dishes.length });
    }
    dishes.forEach(({ id }, index) => {
      if (index % columns === 0)
        rows.push({ kind: 'dishes', key: id, group, dishes: dishes.slice(index, index + columns) });
    });
    return rows;
  });
}
