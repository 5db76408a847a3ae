import { CODE_DIGITS } from './limits';

export type Parsed = { ok: true; value: string } | { ok: false; message: string };

/** Tidies what a person typed, or says what is wrong with it. Forms, the API and imports share these rules. */
export type FieldRule = (typed: string) => Parsed;

// Control characters, direction marks and zero-width spaces come along with pasted text.
// The joiners U+200C and U+200D stay: Indian scripts spell with them.
const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
// Each Indian script, from Devanagari to Malayalam, keeps its digits at the same place in its Unicode block.
const INDIC_DIGIT =
  /[\u0966-\u096f\u09e6-\u09ef\u0a66-\u0a6f\u0ae6-\u0aef\u0b66-\u0b6f\u0be6-\u0bef\u0c66-\u0c6f\u0ce6-\u0cef\u0d66-\u0d6f]/g;
const ARABIC_OR_WIDE_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

export function tidyText(typed: string): string {
  return typed
    .replace(INVISIBLE, '')
    .replace(SURROGATES, (unit) => (unit.length === 2 ? unit : ''))
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** What makes two spellings of a dish's or kitchen's name the same. */
export function nameKey(name: string): string {
  return tidyText(name).toLowerCase();
}

export function withLatinDigits(text: string): string {
  return text
    .replace(INDIC_DIGIT, (digit) => String((digit.charCodeAt(0) & 0xf) - 6))
    .replace(ARABIC_OR_WIDE_DIGIT, (digit) => String(digit.charCodeAt(0) & 0xf));
}

function digitsRule(pattern: RegExp, message: string): FieldRule {
  return (typed) => {
    const value = pattern.exec(withLatinDigits(tidyText(typed)).replace(/[\s().\-\u2010-\u2015]/g, ''))?.[1];
    return value ? { ok: true, value } : { ok: false, message };
  };
}

function textRule(label: string, maxLength: number, whenEmpty?: string): FieldRule {
  return (typed) => {
    const value = tidyText(typed);
    if (!value && whenEmpty) return { ok: false, message: whenEmpty };
    if (value.length > maxLength) return { ok: false, message: `Keep the ${label} within ${maxLength} characters.` };
    return { ok: true, value };
  };
}

const email: FieldRule = (typed) => {
  const tidy = tidyText(typed).toLowerCase();
  const value = (/<([^<>]*)>$/.exec(tidy)?.[1] ?? tidy).replace(/^mailto:/, '');
  const isAddress = value.length <= 254 && /^[a-z0-9._%+'-]+@([a-z0-9-]+\.)+[a-z][a-z0-9-]+$/.test(value);
  return isAddress ? { ok: true, value } : { ok: false, message: 'Enter an e-mail address like name@example.com.' };
};

export const FIELDS = {
  /** An Indian mobile number, as its ten digits. */
  phone: digitsRule(/^(?:tel:)?(?:(?:\+|00|0)?91)?0?([6-9]\d{9})$/, 'Enter a 10-digit Indian mobile number.'),
  pincode: digitsRule(/^([1-9]\d{5})$/, 'Enter a 6-digit PIN code.'),
  code: digitsRule(new RegExp(`^(\\d{${CODE_DIGITS}})$`), `Enter the ${CODE_DIGITS}-digit code.`),
  email,
  name: textRule('name', 80, 'Enter your name.'),
  label: textRule('label', 30),
  line1: textRule('house or flat', 120, 'Enter your house or flat.'),
  line2: textRule('street', 120),
  landmark: textRule('landmark', 120),
  city: textRule('city', 60, 'Enter the city.'),
  state: textRule('state', 60, 'Enter the state.'),
  note: textRule('note', 300),
  reason: textRule('reason', 200, 'Give a reason.'),
} satisfies Record<string, FieldRule>;
