import { pairingEndpoints } from '@dishwasher/domain/pairing/pairing-endpoints';
import { defineRoute, type Route } from '../../http/route';
import { getMachineDetail } from '../machines/get-machine-detail';
import { lockAccessibleMachine } from '../machines/machine-access';
import { pairMachine } from './pair-machine';
import { releaseMachine } from './release-machine';

export const pairingRoutes: Route[] = [
  defineRoute(pairingEndpoints.pairMachine, async (dependencies, { user, body, ipAddress }) => {
    const machine = await pairMachine(dependencies, user, body, ipAddress);
    return getMachineDetail(dependencies, user.id, machine);
  }),
  defineRoute(pairingEndpoints.releaseMachine, (dependencies, { user, machine }) =>
    dependencies.database.transaction().execute(async (transaction) => {
      await lockAccessibleMachine(transaction, user.id, machine.id);
      await releaseMachine(transaction, dependencies, machine.id);
    }),
  ),
];
