/** On a phone the navigation stack is the only history; see the web twin. */
export async function rewindBrowserHistory(): Promise<void> {}
