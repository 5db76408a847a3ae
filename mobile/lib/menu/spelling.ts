import { distance } from 'fastest-levenshtein';

/** Lower-case words in any script, without punctuation or Latin accents. "Chicken65" is two words. */
export function wordsOf(text: string): string[] {
  const plain = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');
  return plain.match(/\d+|[a-z\u00c0-\u1fff]+/g) ?? [];
}

// Indian words have no one spelling in Latin letters. These fold the usual choices together, in order.
const SOUND_RULES: [RegExp, string][] = [
  [/ee|y/g, 'i'],
  [/oo/g, 'u'],
  [/q|c(?!h)/g, 'k'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/([bdgjkpt])h/g, '$1'],
  [/([a-z])\1+/g, '$1'],
  [/(...)s$/, '$1'],
];

/** The same for "keema", "qeema" and "kheema", and for a word and its plural. */
export function soundOf(word: string): string {
  return SOUND_RULES.reduce((sound, [pattern, replacement]) => sound.replace(pattern, replacement), word);
}

const lettersOf = (word: string): string => [...word].sort().join('');

/**
 * How many slips of the finger lie between two words, or Infinity when they are different words. Dish names are
 * short and alike ("korma", "keema"; "naan", "raan"), so the first letter must be right and only long words get two.
 */
export function slipsBetween(typed: string, word: string): number {
  if (typed.length < 4 || typed[0] !== word[0] || /\d/.test(typed)) return Infinity;
  const edits = distance(typed, word);
  const slips = edits === 2 && lettersOf(typed) === lettersOf(word) ? 1 : edits;
  return slips <= (typed.length >= 8 ? 2 : 1) ? slips : Infinity;
}
