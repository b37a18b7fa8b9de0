import { ApplicationError } from '@dishwasher/domain/errors/application-error';
import type { MachineDetail } from '@dishwasher/domain/machines/machine-schemas';
import type { Dependencies } from '../../dependencies';
import { findOpenCommand } from '../commands/command-queries';
import { findLastCycleResult } from '../haccp/cycle-queries';
import { getCurrentThresholds } from '../haccp/threshold-queries';
import { getChemicalDaysLeft } from './chemical-levels';
import { listMachines } from './list-machines';
import type { OwnedMachine } from './machine-access';

export async function getMachineDetail(
  dependencies: Dependencies<'clock' | 'database'>,
  userId: string,
  machine: OwnedMachine,
): Promise<MachineDetail> {
  const { database } = dependencies;
  const [summary] = await listMachines(dependencies, userId, machine.id);
  if (summary === undefined)
    throw new ApplicationError('machineAccessDenied', `access to machineId ${machine.id} has ended`);

  const [openCommand, lastCycleResult, thresholds, chemicalDaysLeft] = await Promise.all([
    findOpenCommand(database, machine.id),
    findLastCycleResult(database, machine),
    getCurrentThresholds(database, machine),
    getChemicalDaysLeft(database, summary),
  ]);
  const findSetPoint = (phase: 'wash' | 'rinse'): number | null =>
    machine.parameters.find(({ haccpPhase }) => haccpPhase === phase)?.value ?? null;
  return {
    ...summary,
    ...chemicalDaysLeft,
    openCommand,
    lastCycleResult,
    thresholds,
    parameterCount: machine.parameters.length,
    tankSetPointC: findSetPoint('wash'),
    rinseSetPointC: findSetPoint('rinse'),
  };
}
