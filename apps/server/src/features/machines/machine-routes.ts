import { machineEndpoints } from '@dishwasher/domain/machines/machine-endpoints';
import { createSinglePage } from '../../database/pagination';
import { defineRoute, type Route } from '../../http/route';
import { getMachineDetail } from './get-machine-detail';
import { listMachines } from './list-machines';
import { updateMachine } from './update-machine';

export const machineRoutes: Route[] = [
  defineRoute(machineEndpoints.listMachines, async (dependencies, { user }) =>
    createSinglePage(await listMachines(dependencies, user.id)),
  ),
  defineRoute(machineEndpoints.getMachine, (dependencies, { user, machine }) =>
    getMachineDetail(dependencies, user.id, machine),
  ),
  defineRoute(machineEndpoints.updateMachine, async (dependencies, { user, machine, body }) => {
    const updatedMachine = await updateMachine(dependencies, user.id, machine.id, body);
    return getMachineDetail(dependencies, user.id, updatedMachine);
  }),
  defineRoute(machineEndpoints.listPrograms, (_dependencies, { machine }) =>
    createSinglePage(machine.programs),
  ),
];
