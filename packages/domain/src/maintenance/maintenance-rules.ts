import { addDays, countDaysBetween } from '../time/days';
import type { MaintenanceSchedule } from './maintenance-schemas';

interface ScheduleInput {
  intervalDays: number | null;
  intervalCycles: number | null;
  lastDoneOn: string | null;
  pairedOn: string;
  /** Cycles since `lastDoneOn`, or since pairing. */
  cycleCount: number;
  today: string;
}

export function getMaintenanceSchedule(input: ScheduleInput): MaintenanceSchedule {
  const { intervalDays, intervalCycles, lastDoneOn, pairedOn, cycleCount, today } = input;
  const dueOn = intervalDays === null ? null : addDays(lastDoneOn ?? pairedOn, intervalDays);
  const remainingDays = dueOn === null ? null : countDaysBetween(today, dueOn);
  const remainingCycles = intervalCycles === null ? null : intervalCycles - cycleCount;
  const status = getScheduleStatus([remainingDays, remainingCycles].filter((amount) => amount !== null));
  return { status, lastDoneOn, dueOn, remainingDays, remainingCycles };
}

function getScheduleStatus(remainingAmounts: number[]): MaintenanceSchedule['status'] {
  if (remainingAmounts.length === 0) return 'unscheduled';
  const smallestAmount = Math.min(...remainingAmounts);
  if (smallestAmount < 0) return 'overdue';
  return smallestAmount === 0 ? 'due' : 'upcoming';
}
