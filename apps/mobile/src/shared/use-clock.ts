import { useSyncExternalStore } from 'react';
import { useRuntime } from '../api/runtime-context';
import type { Unsubscribe } from '../device/device';

function subscribeToSeconds(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/**
 * Returns `select(nowMs)` on the server's clock, evaluated every second. The component re-renders only
 * when the result changes, so the result must be a primitive that is coarser than a millisecond.
 */
export function useClock<Value extends string | number | boolean | null>(
  select: (nowMs: number) => Value,
): Value {
  const { clockOffsetMs } = useRuntime();
  return useSyncExternalStore(subscribeToSeconds, () => select(Date.now() + clockOffsetMs.getState()));
}
