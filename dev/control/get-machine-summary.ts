import { formatPairingUrl } from '@dishwasher/domain/pairing/pairing-url';
import type { Database } from '@dishwasher/server/database/connection';
import { getMachineRow } from '../demo/get-machine-row';
import type { FleetMember } from '../simulator/fleet';
import { getStatus } from '../simulator/model/machine-status';
import type { MachineSummary } from './control-responses';

export async function getMachineSummary(database: Database, member: FleetMember): Promise<MachineSummary> {
  const { machine, pairingCode, machineSecret } = member;
  const { serial, model, faults } = machine.state;
  const { ownerId, nickname } = await getMachineRow(database, serial);
  return {
    serial,
    model,
    pairingCode,
    qrText: formatPairingUrl({ serial, code: pairingCode }),
    machineSecret,
    nickname: ownerId === null ? null : nickname,
    isClaimed: ownerId !== null,
    status: getStatus(machine.state),
    faults,
    receivedCommandCount: machine.receivedCommandCount,
  };
}
