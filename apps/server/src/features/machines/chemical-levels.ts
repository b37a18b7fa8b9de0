import { type ChemicalSample, estimateDaysLeft } from '@dishwasher/domain/machines/chemical-rules';
import type { MachineDetail, MachineState } from '@dishwasher/domain/machines/machine-schemas';
import type { Database } from '../../database/connection';
import type { ChemicalLevelsTable } from '../../database/machine-tables';

const HOUR_MS = 3_600_000;
const RETENTION_MS = 30 * 24 * HOUR_MS;

export function getHourStartMs(timeMs: number): number {
  return timeMs - (timeMs % HOUR_MS);
}

export function getChemicalLevelCutoff(now: Date): Date {
  return new Date(now.getTime() - RETENTION_MS);
}

export async function storeChemicalLevels(database: Database, levels: ChemicalLevelsTable[]): Promise<void> {
  if (levels.length === 0) return;
  await database
    .insertInto('chemicalLevels')
    .values(levels)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function getChemicalDaysLeft(
  database: Database,
  machine: Pick<MachineState, 'detergentPct' | 'rinseAidPct'> & { id: string },
): Promise<Pick<MachineDetail, 'detergentDaysLeft' | 'rinseAidDaysLeft'>> {
  const levels = await database
    .selectFrom('chemicalLevels')
    .select(['hour', 'detergentPct', 'rinseAidPct'])
    .where('machineId', '=', machine.id)
    .orderBy('hour')
    .execute();
  const listSamples = (chemical: 'detergentPct' | 'rinseAidPct'): ChemicalSample[] =>
    levels.flatMap(({ hour, [chemical]: levelPct }) =>
      levelPct === null ? [] : [{ timeMs: hour.getTime(), levelPct }],
    );
  return {
    detergentDaysLeft: estimateDaysLeft(listSamples('detergentPct'), machine.detergentPct),
    rinseAidDaysLeft: estimateDaysLeft(listSamples('rinseAidPct'), machine.rinseAidPct),
  };
}
