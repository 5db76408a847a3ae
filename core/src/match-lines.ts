import { type CartLine, lineFor } from './cart';
import type { Dish, DroppedLine, RepricedLine } from './contract';
import { nameKey } from './fields';

export interface MatchedLines {
  lines: CartLine[];
  dropped: DroppedLine[];
  repriced: RepricedLine[];
}

/** Carries lines onto a menu as it stands now: the same kitchen's later on, or another kitchen's. */
export function matchLines(wanted: readonly CartLine[], dishes: readonly Dish[]): MatchedLines {
  const matched: MatchedLines = { lines: [], dropped: [], repriced: [] };
  for (const old of wanted) {
    const { dishId, name, portion } = old;
    const dish =
      dishes.find(({ id }) => id === dishId) ??
      dishes.find((other) => other.category === old.category && nameKey(other.name) === nameKey(name));
    const line = dish && lineFor(dish, portion, old.qty);
    if (!line || !dish.available) {
      matched.dropped.push({ dishId, name, portion, reason: line ? 'sold_out' : 'not_on_menu' });
      continue;
    }
    matched.lines.push(line);
    if (line.unitPricePaise !== old.unitPricePaise) {
      matched.repriced.push({ name, portion, wasPaise: old.unitPricePaise, nowPaise: line.unitPricePaise });
    }
  }
  return matched;
}
