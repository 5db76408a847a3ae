const INITIAL = /\p{L}\p{M}*/u;
// Left on, an Indian script's virama would join the two initials into one conjunct.
const VIRAMA = /[\u094d\u09cd\u0a4d\u0acd\u0b4d\u0bcd\u0c4d\u0ccd\u0d4d]/g;

/** The first letter, with its vowel signs, of a name's first and last word. Empty if the name has no letter. */
export function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(' ').flatMap((word) => INITIAL.exec(word)?.[0] ?? []);
  return (first + (rest.at(-1) ?? '')).replace(VIRAMA, '').toUpperCase();
}
