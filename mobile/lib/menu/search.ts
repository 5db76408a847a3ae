import type { Dish } from '@chicken-mutton/core';
import { FILLER_WORDS, LOCAL_WORDS } from './local-words';
import { slipsBetween, soundOf, wordsOf } from './spelling';

/** Where in a dish a word was found. A better place ranks the dish higher. */
const WEIGHTS = { name: 8, nameMeaning: 6, fact: 3, description: 1 };
// A letter or two begins some word in every description.
const MIN_LETTERS_BEYOND_NAME = 3;
const MIN_SOUND_PREFIX = 4;

interface Term {
  word: string;
  sound: string;
  /** A name, a fact or a local word: something that a misspelling may have meant. */
  isKeyword: boolean;
  weights: Map<Dish, number>;
}

const sameMeaning = new Map(LOCAL_WORDS.flatMap((words) => words.map((word) => [soundOf(word), words])));

function buildIndex(dishes: readonly Dish[]): Term[] {
  const terms = new Map<string, Term>();
  function termFor(word: string): Term {
    const term = terms.get(word) ?? { word, sound: soundOf(word), isKeyword: false, weights: new Map() };
    terms.set(word, term);
    return term;
  }
  const withMeanings = (words: string[]): string[] =>
    words.flatMap((word) => sameMeaning.get(termFor(word).sound) ?? word);

  // Known even when no dish has them, so that they are never taken for a misspelling of another dish.
  for (const word of LOCAL_WORDS.flat()) termFor(word).isKeyword = true;

  for (const dish of dishes) {
    const note = (words: string[], weight: number): void => {
      for (const term of words.map(termFor)) {
        term.isKeyword ||= weight > WEIGHTS.description;
        if (!term.weights.has(dish)) term.weights.set(dish, weight);
      }
    };
    const name = wordsOf(dish.name);
    const runTogether = name.slice(1).map((word, index) => name[index] + word);
    const facts = wordsOf([dish.category, dish.group, dish.heat, dish.bone].join(' '));
    note(name, WEIGHTS.name);
    note([...withMeanings(name), ...runTogether], WEIGHTS.nameMeaning);
    note([...facts, ...withMeanings(facts)], WEIGHTS.fact);
    note(wordsOf(dish.description), WEIGHTS.description);
  }
  return [...terms.values()];
}

const indexes = new WeakMap<readonly Dish[], Term[]>();

/** Built once for each version of a menu. */
function searchIndexOf(dishes: readonly Dish[]): Term[] {
  const index = indexes.get(dishes) ?? buildIndex(dishes);
  indexes.set(dishes, index);
  return index;
}

/** The terms that a typed word begins or sounds like; failing those, the ones it is the nearest misspelling of. */
function termsMeantBy(typed: string, index: Term[]): Term[] {
  const sound = soundOf(typed);
  const bySound = (term: Term): boolean =>
    sound.length >= MIN_SOUND_PREFIX ? term.sound.startsWith(sound) : typed.length > 2 && term.sound === sound;
  const plain = index.filter((term) => term.word.startsWith(typed) || (term.isKeyword && bySound(term)));
  if (plain.length > 0) return plain;

  const near = index
    .filter((term) => term.isKeyword)
    .map((term) => ({ term, slips: Math.min(slipsBetween(typed, term.word), slipsBetween(sound, term.sound)) }))
    .filter(({ slips }) => slips < Infinity);
  const fewest = Math.min(...near.map(({ slips }) => slips));
  return near.filter(({ slips }) => slips === fewest).map(({ term }) => term);
}

function scoresFor(typed: string, index: Term[]): Map<Dish, number> {
  const least = typed.length < MIN_LETTERS_BEYOND_NAME ? WEIGHTS.name : WEIGHTS.description;
  const scores = new Map<Dish, number>();
  for (const { weights } of termsMeantBy(typed, index)) {
    for (const [dish, weight] of weights) {
      if (weight >= least) scores.set(dish, Math.max(weight, scores.get(dish) ?? 0));
    }
  }
  return scores;
}

function keywordsOf(query: string): string[] {
  const words = wordsOf(query);
  const telling = words.filter((word) => !FILLER_WORDS.has(word));
  return telling.length > 0 ? telling : words;
}

/** The dishes that match every word of the query, best first and otherwise in the menu's order. */
export function searchDishes(dishes: readonly Dish[], query: string): Dish[] {
  const index = searchIndexOf(dishes);
  const scores = keywordsOf(query).map((word) => scoresFor(word, index));
  return dishes
    .filter((dish) => scores.length > 0 && scores.every((score) => score.has(dish)))
    .map((dish) => ({ dish, total: scores.reduce((sum, score) => sum + (score.get(dish) ?? 0), 0) }))
    .sort((a, b) => b.total - a.total)
    .map(({ dish }) => dish);
}

const MAX_SUGGESTIONS = 6;

/** Searches that do find something, for when this one did not: its own words singly, then the menu's groups. */
export function suggestSearches(dishes: readonly Dish[], query: string): string[] {
  const ownWords = keywordsOf(query).filter((word) => searchDishes(dishes, word).length > 0);
  const headings = dishes.map(({ group, name }) => (group ?? name).toLowerCase());
  return [...new Set([...ownWords, ...headings])].slice(0, MAX_SUGGESTIONS);
}
