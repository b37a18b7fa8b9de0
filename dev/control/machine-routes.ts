import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { backdateLastSeen, backdateOwnership } from '../demo/backdate-machine';
import { createSimulatedMachine } from '../demo/create-simulated-machine';
import { seedHistory } from '../demo/history/seed-history';
import type { BackendContext } from '../server/backend-context';
import { advanceMachine } from '../simulator/model/advance-machine';
import { applyUpdate } from '../simulator/model/apply-update';
import { simulateCycle } from '../simulator/model/simulate-cycle';
import { startAtPanel } from '../simulator/model/start-at-panel';
import type { SimulatedMachine } from '../simulator/simulated-machine';
import {
  createMachineSchema,
  cycleOverridesSchema,
  durationSchema,
  historySchema,
  machineUpdateSchema,
  panelStartSchema,
} from './control-schemas';
import { getMachineSummary } from './get-machine-summary';

const serialParamsSchema = z.object({ serial: z.string() });

export function registerMachineRoutes(instance: FastifyInstance, context: BackendContext): void {
  const server = instance.withTypeProvider<ZodTypeProvider>();
  const { database, fleet } = context;

  /** Registers `POST /machines/:serial/{operation}`, which answers with the machine's summary. */
  function registerOperation<Body>(
    operation: string,
    bodySchema: z.ZodType<Body>,
    runOperation: (machine: SimulatedMachine, body: Body) => Promise<void>,
  ): void {
    const schema = { params: serialParamsSchema, body: bodySchema };
    server.post(`/machines/:serial/${operation}`, { schema }, async ({ params, body }) => {
      const member = fleet.getMember(params.serial);
      await runOperation(member.machine, body as Body);
      return getMachineSummary(database, member);
    });
  }

  server.get('/machines', () =>
    Promise.all(fleet.listMembers().map((member) => getMachineSummary(database, member))),
  );

  server.post('/machines', { schema: { body: createMachineSchema } }, async ({ body }) =>
    getMachineSummary(database, await createSimulatedMachine(context, body)),
  );

  registerOperation('update', machineUpdateSchema, (machine, update) =>
    machine.update((state, nowMs) => applyUpdate(state, update, nowMs)),
  );

  registerOperation('panel-start', panelStartSchema, (machine, start) =>
    machine.update((state, nowMs) => startAtPanel(state, { ...start, startedAtMs: nowMs })),
  );

  registerOperation('fast-forward', durationSchema, (machine, { seconds }) =>
    machine.update((state, nowMs) => advanceMachine(state, seconds, nowMs)),
  );

  registerOperation('cycles', z.array(cycleOverridesSchema), (machine, cycles) =>
    machine.update((state, nowMs) => {
      state.unacknowledgedCycles.push(...cycles.map((overrides) => simulateCycle(state, overrides, nowMs)));
    }),
  );

  registerOperation('silence', durationSchema, async (machine, { seconds }) => {
    await machine.update((state, nowMs) => applyUpdate(state, { faults: { disconnected: true } }, nowMs));
    await backdateLastSeen(database, machine.state.serial, seconds);
  });

  registerOperation('backdate-ownership', durationSchema, (machine, { seconds }) =>
    backdateOwnership(database, machine.state.serial, seconds),
  );

  registerOperation('history', historySchema, (machine, options) => seedHistory(context, machine, options));
}
