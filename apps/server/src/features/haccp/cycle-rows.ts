import { randomUUID } from 'node:crypto';
import { judgeCycle } from '@dishwasher/domain/haccp/haccp-rules';
import { getCycleTimes } from '@dishwasher/domain/protocol/clock-rules';
import type { CycleMessage } from '@dishwasher/domain/protocol/message-schemas';
import { isPlausibleTemperature } from '@dishwasher/domain/protocol/reading-schemas';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { CyclesTable } from '../../database/record-tables';
import type { MachineRow } from '../machines/machine-access';
import { loadThresholdLookup } from './threshold-queries';

export type CycleRow = Selectable<CyclesTable>;

function getPlausibleMinimum(minimumC: number | null): number | null {
  return minimumC !== null && isPlausibleTemperature(minimumC) ? minimumC : null;
}

/** Returns a function that judges a message, with the owner and the thresholds at the cycle's start. */
export async function createCycleRowBuilder(
  database: Database,
  machine: MachineRow,
  receivedAt: Date,
): Promise<(message: CycleMessage) => CycleRow> {
  const ownerships = await database
    .selectFrom('ownerships')
    .selectAll()
    .where('machineId', '=', machine.id)
    .execute();
  const getThresholds = await loadThresholdLookup(
    database,
    machine.model,
    ownerships.map(({ ownerId }) => ownerId),
  );

  return (message) => {
    const { startedAtMs, endedAtMs, isTimeUncertain } = getCycleTimes(message, receivedAt.getTime());
    const startedAt = new Date(startedAtMs);
    const ownership = ownerships.find(
      (period) => period.startedAt <= startedAt && (period.endedAt === null || startedAt < period.endedAt),
    );
    const ownerId = ownership?.ownerId ?? null;
    const thresholds = getThresholds(ownerId, startedAt);
    const program = machine.programs.find(({ id }) => id === message.programId);
    const haccpExempt = program?.haccpExempt ?? false;
    return {
      id: randomUUID(),
      machineId: machine.id,
      ownerId,
      ownershipId: ownership?.id ?? null,
      cycleNumber: message.cycleNumber,
      reportedStartMs: message.startedAt,
      startedAt,
      endedAt: new Date(endedAtMs),
      isTimeUncertain,
      programId: message.programId,
      programName: program?.name ?? message.programId,
      minWashTempC: getPlausibleMinimum(message.minWashTempC),
      minRinseTempC: getPlausibleMinimum(message.minRinseTempC),
      washThresholdC: thresholds.minWashTempC,
      rinseThresholdC: thresholds.minRinseTempC,
      ...judgeCycle({ ...message, haccpExempt }, thresholds),
      loadFillPct: haccpExempt ? null : message.loadFillPct,
      waterL: message.waterL,
      energyKwh: message.energyKWh,
      rinseStartSec: message.rinseStartSec,
      missingCountBefore: 0,
    };
  };
}
