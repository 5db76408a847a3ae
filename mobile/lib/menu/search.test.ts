import type { Dish } from '@chicken-mutton/core';
import { LOCAL_WORDS } from './local-words';
import { searchDishes, suggestSearches } from './search';
import { soundOf } from './spelling';

const dishes = [
  ['chicken', 'Biryani', 'Chicken Biryani', 'Basmati with saffron and mint'],
  ['chicken', 'Curries', 'Saag Chicken', 'Spinach with a spoon of white butter'],
  ['chicken', 'Curries', 'Butter Chicken', 'Tomato and cashew gravy'],
  ['chicken', 'Curries', 'Chicken Karahi', 'Tomato and ginger', 'hot'],
  ['chicken', 'Grills and kebabs', 'Chicken Tikka', 'Charred at the edges'],
  ['chicken', 'Grills and kebabs', 'Chicken Seekh Kebab', 'Mince on the skewer'],
  ['chicken', 'Grills and kebabs', 'Chicken 65', 'Fried and finished with chilli', 'hot'],
  ['chicken', 'Slow-cooked', 'Chicken Korma', 'Curd and almond'],
  ['mutton', 'Biryani', 'Mutton Biryani', 'Sealed in one handi'],
  ['mutton', 'Curries', 'Rogan Josh', 'Kashmiri chilli'],
  ['mutton', 'Curries', 'Keema Matar', 'Browned in ghee'],
  ['mutton', 'Slow-cooked', 'Raan', 'Roasted whole'],
  ['mutton', null, 'Kadhai Gosht', 'Black pepper'],
].map(([category, group, name, description, heat]) => ({ category, group, name, description, heat }) as Dish);

const find = (query: string, menu = dishes) => searchDishes(menu, query).map(({ name }) => name);
const without = (name: string) => dishes.filter((dish) => dish.name !== name);

test.each([
  ['biriyani', ['Chicken Biryani', 'Mutton Biryani']],
  ['BIRYAIN', ['Chicken Biryani', 'Mutton Biryani']],
  ['बिरयानी', ['Chicken Biryani', 'Mutton Biryani']],
  ['gosht biriyani', ['Mutton Biryani']],
  ['biryanis, chiken', ['Chicken Biryani']],
  ['kadai', ['Kadhai Gosht', 'Chicken Karahi']],
  ['karahi', ['Chicken Karahi', 'Kadhai Gosht']],
  ['murgh makhani', ['Butter Chicken']],
  ['sheek kabab', ['Chicken Seekh Kebab']],
  ['palak', ['Saag Chicken']],
  ['qeema', ['Keema Matar']],
  ['kurma', ['Chicken Korma']],
  ['roganjosh', ['Rogan Josh']],
  ['rogan ka jsoh', ['Rogan Josh']],
  ['chicken65', ['Chicken 65']],
  ['  Tíkka! ', ['Chicken Tikka']],
  ['spicy', ['Chicken Karahi', 'Chicken 65']],
  ['cashew', ['Butter Chicken']],
])('"%s" finds %j', (query, names) => expect(find(query)).toEqual(names));

test('a name ranks above a group or a description', () => {
  expect(find('butter')).toEqual(['Butter Chicken', 'Saag Chicken']);
  expect(find('kabab')).toEqual(['Chicken Seekh Kebab', 'Chicken Tikka', 'Chicken 65']);
});

test('a dish stays in the results at every letter of its name', () => {
  for (const { name } of dishes) {
    for (let length = 1; length <= name.length; length++) expect(find(name.slice(0, length))).toContain(name);
  }
});

test('one dish is never taken for a misspelling of another, even when it is not on the menu', () => {
  expect(find('korma')).toEqual(['Chicken Korma']);
  expect(find('korma', without('Chicken Korma'))).toEqual([]);
  expect(find('keema', without('Keema Matar'))).toEqual([]);
  expect(find('tikka', without('Chicken Tikka'))).toEqual([]);
});

test.each(['naan', 'roti', 'paneer', 'fish', 'beef', 'pork', 'kheer', 'pizza', 'dal', 'chicken 66', '.*', '(', '🍕'])(
  '"%s" finds nothing',
  (query) => expect(find(query)).toEqual([]),
);

test('no two meanings share a sound', () => {
  const sounds = LOCAL_WORDS.flatMap((words) => [...new Set(words.map(soundOf))]);
  expect(sounds.filter((sound, index) => sounds.indexOf(sound) !== index)).toEqual([]);
});

test('an empty result suggests searches that all find something', () => {
  const suggestions = suggestSearches(dishes, 'paneer tikka');
  expect(suggestions.slice(0, 2)).toEqual(['tikka', 'biryani']);
  for (const suggestion of suggestions) expect(find(suggestion)).not.toEqual([]);
});
