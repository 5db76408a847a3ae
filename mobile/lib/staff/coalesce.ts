export const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * Runs `work` at once when idle. Any number of calls during a run, or the rest after it, share one more run,
 * so that a burst can neither flood the server nor keep putting the work off.
 */
export function coalesce(work: () => Promise<unknown>, restMs: number): () => void {
  let running = false;
  let wanted = false;

  async function run(): Promise<void> {
    running = true;
    while (wanted) {
      wanted = false;
      await work().catch(() => undefined);
      await pause(restMs);
    }
    running = false;
  }

  return () => {
    wanted = true;
    if (!running) void run();
  };
}
