import { useSyncExternalStore } from 'react';
import { getServerTime } from '../api/runtime';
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
  const runtime = useRuntime();
  return useSyncExternalStore(subscribeToSeconds, () => select(getServerTime(runtime)));
}
