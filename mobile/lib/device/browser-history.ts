import type { Href } from 'expo-router';

/** On a phone the navigation stack is the only history; see the web twin. */
export const rewindBrowserHistory: (goal: Href) => Promise<boolean> = async () => false;

export function inHistorySteps(first: () => void, second: () => void): void {
  first();
  second();
}
