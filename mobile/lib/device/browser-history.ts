/** On a phone the navigation stack is the only history; see the web twin. */
export async function rewindBrowserHistory(): Promise<void> {}

export function inHistorySteps(first: () => void, second: () => void): void {
  first();
  second();
}
