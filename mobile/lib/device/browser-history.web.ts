import { router, type Href } from 'expo-router';

// For a step between two screens that share an address. Any other must end sooner, even on a slow phone.
const LONGEST_STEP_MS = 1_500;

/** Gives the path that the move led to. A tap may have led elsewhere by the time it resolves. */
function step(move: () => void): Promise<string> {
  return new Promise((resolve) => {
    const from = location.href;
    const done = (): void => {
      window.removeEventListener('popstate', done);
      clearTimeout(timer);
      clearInterval(watcher);
      setTimeout(resolve, 0, location.pathname);
    };
    const timer = setTimeout(done, LONGEST_STEP_MS);
    // A step with no entry of its own, as after a reload, fires no event: the router only rewrites the address.
    const watcher = setInterval(() => location.href !== from && done());
    window.addEventListener('popstate', done);
    move();
  });
}

/**
 * Goes back to the app's first entry in the browser's history. The router rewinds for one navigator at a time, so
 * leaving the stack and the tab in one move would leave the tab's entry behind. True if that led to `goal`.
 */
export async function rewindBrowserHistory(goal: Href): Promise<boolean> {
  if (router.canDismiss() && (await step(() => router.dismissAll())) === goal) return true;
  return router.canGoBack() && (await step(() => router.back())) === goal;
}

/**
 * The router writes two moves made at once to the browser's history as one, which changes only the newest entry. That
 * is quicker, and right if Home is the oldest entry. Otherwise the first move must rewrite the entry beneath.
 */
export function inHistorySteps(first: () => void, second: () => void): void {
  const [opening] = performance.getEntriesByType('navigation');
  if (location.pathname === '/home' || (opening && ['/', '/home'].includes(new URL(opening.name).pathname))) {
    first();
    second();
  } else void step(first).then(second);
}
