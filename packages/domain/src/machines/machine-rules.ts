import type { Machine, MachineState, MachineStatus } from './machine-schemas';

const OFFLINE_TIMEOUT_MS = 5 * 60_000;

const RUNNING_STATUSES: MachineStatus[] = ['washing', 'draining', 'rinsing'];

/** Returns the status at `nowMs`, on the server's clock. */
export function getMachineStatus(
  state: Pick<MachineState, 'lastKnownStatus' | 'lastSeenAt'>,
  nowMs: number,
): MachineStatus {
  if (state.lastKnownStatus === null || state.lastSeenAt === null) return 'offline';
  return nowMs - Date.parse(state.lastSeenAt) > OFFLINE_TIMEOUT_MS ? 'offline' : state.lastKnownStatus;
}

export function isCycleRunning(status: MachineStatus | null): boolean {
  return status !== null && RUNNING_STATUSES.includes(status);
}

export function hasCriticalAlarm({ activeAlarms }: Pick<MachineState, 'activeAlarms'>): boolean {
  return activeAlarms.some(({ severity }) => severity === 'critical');
}

export type AttentionReason = 'alarm' | 'failedCycle' | 'maintenanceOverdue';

/** Being offline is not a reason: kitchens switch machines off at night. */
export function getAttentionReasons(
  machine: Pick<Machine, 'activeAlarms' | 'today' | 'maintenance'>,
): AttentionReason[] {
  const reasons: AttentionReason[] = [];
  if (machine.activeAlarms.some(({ severity }) => severity !== 'info')) reasons.push('alarm');
  if (machine.today.uncorrectedCount > 0) reasons.push('failedCycle');
  if (machine.maintenance.status === 'overdue') reasons.push('maintenanceOverdue');
  return reasons;
}
