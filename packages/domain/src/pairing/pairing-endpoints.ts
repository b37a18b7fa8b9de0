import type { Endpoint } from '../api/endpoint';
import { machineParamsSchema } from '../api/field-schemas';
import { machineDetailSchema } from '../machines/machine-schemas';
import { pairingRequestSchema } from './pairing-schemas';

export const pairingEndpoints = {
  pairMachine: {
    method: 'POST',
    path: '/pair',
    summary: 'Claim a machine; a repeat by its owner changes nothing',
    access: 'manager',
    body: pairingRequestSchema,
    response: machineDetailSchema,
  },
  releaseMachine: {
    method: 'DELETE',
    path: '/machines/:machineId',
    summary: 'Release a machine, so that it can be claimed again',
    access: 'machineOwner',
    params: machineParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
