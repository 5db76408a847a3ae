import { type Category, nameKey, PORTIONS, withLatinDigits } from '@chicken-mutton/core';
import { BadCell, type CellParser, choice, flag, quoted, text } from '../spreadsheets/cells';
import type { Problems } from '../spreadsheets/problems';
import { optional, readTable, required, type Row, type TableSource } from '../spreadsheets/read-table';
import { price } from '../spreadsheets/rupees';

const MAX_PORTION_ROWS = 2_000;
const LOOKS_LIKE_A_DATE = /\d[-/.]\d+[-/.]\d|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\b|^\d{5}$/i;

/** "2", or a range, which is stored as "2-3". */
const serves: CellParser<string> = (cell) => {
  const people = /^(?:serves )?(\d{1,2})(?:\.0+)?(?: ?(?:[-–—]|to|or) ?(\d{1,2}))?(?: (?:people|persons?|pax))?$/i;
  const [, least, most] = people.exec(withLatinDigits(cell)) ?? [];
  if (least) return most ? `${least}-${most}` : least;
  const hint = LOOKS_LIKE_A_DATE.test(cell) ? 'The spreadsheet turned it into a date. ' : '';
  throw new BadCell(`${quoted(cell)} is not a number of people. ${hint}Write it like "2" or "2 to 3".`);
};

const allergens: CellParser<string[]> = (cell, style) => {
  if (/^(none|no|nil)$/i.test(cell)) return [];
  const listed = text(200)(cell.toLowerCase(), style).split(/[,;|]/);
  return [...new Set(listed.map((allergen) => allergen.trim()).filter((allergen) => allergen))];
};

export const MENU_COLUMNS = {
  category: required(choice({ chicken: ['murgh', 'चिकन'], mutton: ['goat', 'gosht', 'मटन'] }), 'section'),
  name: required(text(80), 'dish', 'dish name', 'item', 'item name'),
  portion: required(choice({ half: ['half plate', '1/2', '½'], full: ['full plate', 'whole'] })),
  price: required(price, 'rate', 'mrp'),
  description: optional(text(500)),
  photo: optional(text(300), 'image', 'picture', 'photo file'),
  'photo credit': optional(text(200), 'credit', 'image credit'),
  group: optional(text(40), 'subcategory'),
  heat: optional(
    choice({ mild: ['low'], medium: ['med'], hot: ['spicy', 'high'] }),
    'spice',
    'spice level',
    'heat level',
  ),
  bone: optional(choice({ 'bone-in': ['with bone', 'on the bone'], boneless: ['without bone', 'no bone'] })),
  size: optional(text(40), 'weight'),
  serves: optional(serves),
  allergens: optional(allergens, 'allergen'),
  preparation: optional(text(300)),
  available: optional(flag, 'availability', 'in stock'),
};

type MenuRow = Row<typeof MENU_COLUMNS>;

/** These describe the dish, so one of its rows may leave them blank, and its rows must not disagree. */
const DISH_COLUMNS = [
  ...(['description', 'photo', 'photo credit', 'group', 'heat'] as const),
  ...(['bone', 'allergens', 'preparation', 'available'] as const),
];

export interface FileDish extends Pick<MenuRow, 'category' | 'name' | (typeof DISH_COLUMNS)[number]> {
  /** Half before full. */
  rows: MenuRow[];
}

export interface MenuFile {
  dishes: FileDish[];
  problems: Problems;
  notes: string[];
}

export function dishKey({ category, name }: { category: Category; name: string }): string {
  return `${category}:${nameKey(name)}`;
}

function addPortion(dish: FileDish, row: MenuRow, problems: Problems): void {
  const twin = dish.rows.find(({ portion }) => portion === row.portion);
  if (twin) return problems.add(row.row, 'portion', `The ${row.portion} ${dish.name} is also in row ${twin.row}.`);

  for (const column of DISH_COLUMNS) {
    if (dish[column] === null) Object.assign(dish, { [column]: row[column] });
    else if (row[column] !== null && String(row[column]) !== String(dish[column])) {
      const advice = 'Both portions share it: make them agree, or leave one blank.';
      problems.add(row.row, column, `This differs from row ${dish.rows[0]?.row} of ${dish.name}. ${advice}`);
    }
  }
  dish.rows.push(row);
  dish.rows.sort((a, b) => PORTIONS.indexOf(a.portion) - PORTIONS.indexOf(b.portion));
}

/** Gathers the rows, one for each portion, into dishes in the file's order. */
export async function readMenuFile(source: TableSource): Promise<MenuFile> {
  const { rows, problems, notes } = await readTable(source, MENU_COLUMNS, MAX_PORTION_ROWS);
  const dishes = new Map<string, FileDish>();
  for (const row of rows) {
    const dish = dishes.get(dishKey(row));
    if (dish) addPortion(dish, row, problems);
    else dishes.set(dishKey(row), { ...row, rows: [row] });
  }
  return { dishes: [...dishes.values()], problems, notes };
}
