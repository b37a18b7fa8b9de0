import { useEffect } from 'react';
import {
  clamp,
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useRuntime } from '../../api/runtime-context';
import { useStore } from '../../api/store';
import { useClock } from '../../shared/use-clock';
import type { TimeSpan } from './running-cycle';

/** The elapsed fraction of a span. It advances on the UI thread, or once a second with reduced motion. */
export function useSpanProgress({ startMs, endMs }: TimeSpan): SharedValue<number> {
  const clockOffsetMs = useStore(useRuntime().clockOffsetMs);
  const isMotionReduced = useReducedMotion();
  const stepSecond = useClock((nowMs) => (isMotionReduced ? Math.floor(nowMs / 1000) : null));
  const progress = useSharedValue(0);

  useEffect(() => {
    const nowMs = Date.now() + clockOffsetMs;
    progress.set(clamp((nowMs - startMs) / Math.max(endMs - startMs, 1), 0, 1));
    if (stepSecond === null && nowMs < endMs) {
      progress.set(withTiming(1, { duration: endMs - nowMs, easing: Easing.linear }));
    }
  }, [clockOffsetMs, endMs, progress, startMs, stepSecond]);

  return progress;
}
