import { z } from 'zod';
import type { Endpoint } from '../api/endpoint';
import { idSchema, machineParamsSchema } from '../api/field-schemas';
import { createPageSchema } from '../api/pagination';
import {
  invitationRequestSchema,
  invitationSchema,
  receivedInvitationSchema,
  teamSchema,
} from './team-schemas';

const invitationParamsSchema = z.object({ invitationId: idSchema });

export const teamEndpoints = {
  getTeam: {
    method: 'GET',
    path: '/machines/:machineId/team',
    summary: 'Get the owner and the technicians',
    access: 'machineMember',
    params: machineParamsSchema,
    response: teamSchema,
  },
  inviteToMachine: {
    method: 'POST',
    path: '/machines/:machineId/invitations',
    summary: 'Invite an address to one machine',
    access: 'machineOwner',
    params: machineParamsSchema,
    body: invitationRequestSchema.pick({ email: true }),
    response: invitationSchema,
  },
  inviteToMachines: {
    method: 'POST',
    path: '/invitations',
    summary: 'Invite an address to several machines, with one e-mail',
    access: 'manager',
    body: invitationRequestSchema,
    response: createPageSchema(invitationSchema),
  },
  revokeInvitation: {
    method: 'DELETE',
    path: '/machines/:machineId/invitations/:invitationId',
    summary: 'Revoke a pending invitation or a technician’s access',
    access: 'machineOwner',
    params: machineParamsSchema.extend(invitationParamsSchema.shape),
  },
  listReceivedInvitations: {
    method: 'GET',
    path: '/invitations',
    summary: 'List pending invitations to the caller’s address',
    access: 'technician',
    response: createPageSchema(receivedInvitationSchema),
  },
  acceptInvitation: {
    method: 'POST',
    path: '/invitations/:invitationId/accept',
    summary: 'Accept an invitation; requires a verified address',
    access: 'technician',
    params: invitationParamsSchema,
    response: z.object({ machineId: idSchema }),
  },
  declineInvitation: {
    method: 'POST',
    path: '/invitations/:invitationId/decline',
    summary: 'Decline an invitation',
    access: 'technician',
    params: invitationParamsSchema,
  },
  leaveMachine: {
    method: 'POST',
    path: '/machines/:machineId/leave',
    summary: 'Give up access to a machine',
    access: 'machineTechnician',
    params: machineParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
