import type { Machine } from '@dishwasher/domain/machines/machine-schemas';
import type { Unsubscribe } from '../device/device';
import { getSiteToday } from '../format/times';
import { MACHINE_LIST_KEY } from './machine-cache';
import { getServerTime, type Runtime } from './runtime';

const CHECK_INTERVAL_MS = 5000;

/** Refetches when a new day starts at any site. No live event announces that "today" has changed. */
export function startMidnightRefresh(runtime: Runtime): Unsubscribe {
  const { queryClient } = runtime;
  let checkedAtMs = getServerTime(runtime);

  function refetchOnNewDay(): void {
    const nowMs = getServerTime(runtime);
    const machines = queryClient.getQueryData<Machine[]>(MACHINE_LIST_KEY) ?? [];
    const offsets = [...new Set(machines.map(({ utcOffsetMinutes }) => utcOffsetMinutes))];
    const isNewDay = offsets.some(
      (offset) => getSiteToday(nowMs, offset) !== getSiteToday(checkedAtMs, offset),
    );
    checkedAtMs = nowMs;
    if (isNewDay) void queryClient.invalidateQueries();
  }

  const timer = setInterval(refetchOnNewDay, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}
