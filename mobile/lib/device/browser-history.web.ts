import { router } from 'expo-router';

// A step that has no entry of its own, as after a reload, fires no event.
const LONGEST_STEP_MS = 300;

function step(move: () => void): Promise<void> {
  return new Promise((resolve) => {
    const done = (): void => {
      window.removeEventListener('popstate', done);
      clearTimeout(timer);
      setTimeout(resolve);
    };
    const timer = setTimeout(done, LONGEST_STEP_MS);
    window.addEventListener('popstate', done);
    move();
  });
}

/**
 * Goes back to the app's first entry in the browser's history. The router rewinds for one navigator at a time, so
 * leaving the stack and the tab in one move would leave the tab's entry behind.
 */
export async function rewindBrowserHistory(): Promise<void> {
  if (router.canDismiss()) await step(() => router.dismissAll());
  if (router.canGoBack()) await step(() => router.back());
}
