import { type FieldRule, FIELDS } from '@chicken-mutton/core';
import { InvalidArgumentError } from 'commander';
import type { Contact } from '../accounts/contacts';
import type { Database } from '../db/tables';
import { kitchenNamed } from '../menu/kitchens';
import { readDay } from '../reports/days';

/** Tidies and checks an argument by the same rule as the app's forms. */
export function checkedBy(rule: FieldRule): (typed: string) => string {
  return (typed) => {
    const parsed = rule(typed);
    if (!parsed.ok) throw new InvalidArgumentError(parsed.message);
    return parsed.value;
  };
}

export function login(typed: string): Contact {
  const channel = typed.includes('@') ? 'email' : 'phone';
  return { channel, address: checkedBy(FIELDS[channel])(typed) };
}

export function day(typed: string): string {
  try {
    return readDay(typed, Date.now());
  } catch (error) {
    throw new InvalidArgumentError((error as Error).message);
  }
}

/** The id behind an optional --kitchen. */
export async function kitchenIdOf(db: Database, name: string | undefined): Promise<string | undefined> {
  return name === undefined ? undefined : (await kitchenNamed(db, name)).id;
}
