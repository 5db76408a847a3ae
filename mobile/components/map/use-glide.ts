import { FIX_INTERVAL_MS } from '@chicken-mutton/core';
import { useEffect, useRef, useState } from 'react';
import { useReduceMotion } from '@/lib/device/reduce-motion';
import { poseBetween, type Pose } from '@/lib/tracking/ride';

const SHORTEST_GLIDE_MS = 400;
// A rider crosses a few points of screen each second, so a faster rate would only cost battery.
const STEP_MS = 40;

/** Where to draw the rider: on the way to `target`, arriving about when the next fix is due. */
export function useGlide(target: Pose | undefined): Pose | undefined {
  const still = useReduceMotion();
  const [pose, setPose] = useState(target);
  const last = useRef<{ pose: Pose; targetSetAt: number }>(undefined);

  useEffect(() => {
    if (!target) return;
    const startedAt = performance.now();
    const from = still ? undefined : last.current;
    const sinceLastFix = startedAt - (from?.targetSetAt ?? 0);
    const duration = Math.min(Math.max(sinceLastFix, SHORTEST_GLIDE_MS), FIX_INTERVAL_MS);
    let timer: ReturnType<typeof setTimeout>;

    const step = (): void => {
      const fraction = (performance.now() - startedAt) / duration;
      const next = from && fraction < 1 ? poseBetween(from.pose, target, fraction) : target;
      last.current = { pose: next, targetSetAt: startedAt };
      setPose(next);
      if (next !== target) timer = setTimeout(step, STEP_MS);
    };
    step();
    return () => clearTimeout(timer);
  }, [target, still]);

  return target && (pose ?? target);
}
