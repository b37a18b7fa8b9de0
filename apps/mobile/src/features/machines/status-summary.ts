import { hasCriticalAlarm } from '@dishwasher/domain/machines/machine-rules';
import type { CachedMachine } from '../../api/machine-cache';
import { getCurrentProgram } from './running-cycle';
import type { DisplayedStatus } from './status-appearance';

const LAST_CYCLE_TEXTS = {
  pass: 'Last cycle passed',
  fail: 'Last cycle failed HACCP',
  incomplete: 'Last cycle was stopped',
  exempt: null,
};

/** The two lines of the status card when it shows no countdown. */
export function getStatusSummary(
  machine: CachedMachine,
  { status, isStale }: DisplayedStatus,
): { headline: string; detail: string | null } {
  if (machine.lastSeenAt === null) return { headline: 'No data yet', detail: 'Waiting for its first report' };
  if (status === 'offline') return { headline: 'No signal', detail: 'It may be switched off' };
  if (isStale) return { headline: 'No live data', detail: 'Last known readings' };
  if (status === 'alarm' || hasCriticalAlarm(machine)) {
    const codes = machine.activeAlarms.map(({ code }) => code).join(', ');
    return { headline: 'Check machine', detail: codes === '' ? 'See its display' : `It reports ${codes}` };
  }
  if (status === 'heating') return { headline: 'Warming up', detail: 'Heating the water' };
  if (status === 'unknown') return { headline: 'In use', detail: 'See its display' };
  if (status !== 'idle' && status !== 'standby') {
    return { headline: 'Running', detail: getCurrentProgram(machine)?.name ?? null };
  }
  if (machine.doorClosed === false) return { headline: 'Door open', detail: 'Close it to start' };
  return {
    headline: 'Ready',
    detail: machine.lastCycleResult ? LAST_CYCLE_TEXTS[machine.lastCycleResult] : null,
  };
}
