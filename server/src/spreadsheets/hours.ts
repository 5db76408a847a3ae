import { isWithinHours, type OpeningSpell, startOfIndianDay, withLatinDigits } from '@chicken-mutton/core';
import { BadCell, quoted } from './cells';

const DAY_MINUTES = 24 * 60;
const ALWAYS = /^(open )?(24 ?(hours?|hrs?|h)|24 ?[x/×*] ?7|always( open)?|all day)$/;
const TIME = /^(\d{1,2})(?:[:.]?([0-5]\d))?(?::00)? ?(am|pm)?$/;

interface Time {
  minutes: number;
  /** `unsure` could be morning or evening: "11", "7:30". */
  clock: '12-hour' | '24-hour' | 'unsure';
}

function readTime(text: string): Time | undefined {
  const [, hourText, minuteText = '0', half] = TIME.exec(text) ?? [];
  if (!hourText) return undefined;
  const hour = Number(hourText);
  if (half && hour >= 1 && hour <= 12) {
    return { minutes: ((hour % 12) + (half === 'pm' ? 12 : 0)) * 60 + Number(minuteText), clock: '12-hour' };
  }
  const minutes = hour * 60 + Number(minuteText);
  if (half || minutes > DAY_MINUTES) return undefined;
  return { minutes: minutes % DAY_MINUTES, clock: hour > 12 || hourText.startsWith('0') ? '24-hour' : 'unsure' };
}

function overlap(spells: OpeningSpell[]): boolean {
  const midnight = startOfIndianDay('2000-01-01');
  return spells.some((spell) =>
    spells.some((other) => other !== spell && isWithinHours([other], midnight + spell.opens * 60_000)),
  );
}

/** Reads "11 am to 3 pm, 7 pm to 1 am" or "11:00-23:00", in Indian time. No spells means always open. */
export function openingHours(cell: string): OpeningSpell[] {
  const tidy = withLatinDigits(cell.toLowerCase())
    .replace(/\b(daily|every ?day|all days|mon(day)? ?(-|–|to) ?sun(day)?|ist|from)\b:?|[()]/g, '')
    .replace(/([ap])\.? ?m\b\.?/g, '$1m')
    .replace(/(12(:00)? ?)?noon/g, '12pm')
    .replace(/(12(:00)? ?)?midnight/g, '12am')
    .replace(/^[ ,]+|[ ,.]+$/g, '');
  if (ALWAYS.test(tidy)) return [];
  if (/\b(mon|tue|wed|thu|fri|sat|sun|week)/.test(tidy)) {
    throw new BadCell("Hours are the same every day. Leave the days out, and use the kitchen's switch on a day off.");
  }

  // A line break between two shifts has become a space by now.
  const shifts = tidy.replace(/ ?(?:[-–—]|to|till|until) ?/g, '-').split(/ ?(?:[,;&/]|and) ?| (?=\d)/);
  const times = shifts
    .filter((shift) => shift)
    .map((shift) => {
      const [opens, closes, ...more] = shift.split('-').map((time) => readTime(time.replace(/ ?(hours|hrs)$/, '')));
      if (opens && closes && more.length === 0) return [opens, closes] as const;
      throw new BadCell(`${quoted(cell)} is not opening hours. Write them like "11 am to 3 pm, 7 pm to 1 am".`);
    });

  const clocks = new Set(times.flat().map(({ clock }) => clock));
  if (clocks.size === 0 || (clocks.has('unsure') && (clocks.has('12-hour') || !clocks.has('24-hour')))) {
    throw new BadCell(`${quoted(cell)} is ambiguous. Put am or pm after each time, or use the 24-hour clock.`);
  }
  const spells = times.map(([opens, closes]) => ({ opens: opens.minutes, closes: closes.minutes }));
  if (overlap(spells)) throw new BadCell(`The shifts in ${quoted(cell)} overlap.`);
  if (spells.some(({ opens, closes }) => opens === closes && opens !== 0)) {
    throw new BadCell(`${quoted(cell)} opens and closes at the same time. Check am and pm, or write "24 hours".`);
  }
  return spells.filter(({ opens, closes }) => opens !== closes).sort((a, b) => a.opens - b.opens);
}
