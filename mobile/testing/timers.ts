const started = new Set<ReturnType<typeof setTimeout>>();

/** Notes every timer started from now on, so that a killed app's retries and polls can die with it. */
export function trackTimers() {
  for (const name of ['setTimeout', 'setInterval'] as const) {
    globalThis[name] = new Proxy(globalThis[name], {
      apply(start, self, args) {
        const timer = Reflect.apply(start, self, args);
        started.add(timer);
        return timer;
      },
    }) as any;
  }
}

export function stopTimers() {
  started.forEach((timer) => clearTimeout(timer));
  started.clear();
}
