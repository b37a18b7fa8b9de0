import { teamEndpoints } from '@dishwasher/domain/team/team-endpoints';
import { createSinglePage } from '../../database/pagination';
import { defineRoute, type Route } from '../../http/route';
import { answerInvitation } from './answer-invitation';
import { endInvitation } from './end-invitation';
import { inviteTechnician } from './invite-technician';
import { getTeam, listReceivedInvitations } from './team-queries';

export const teamRoutes: Route[] = [
  defineRoute(teamEndpoints.getTeam, ({ database }, { user, machine }) =>
    getTeam(database, user.id, machine),
  ),
  defineRoute(teamEndpoints.inviteToMachine, async (dependencies, { user, machine, body, ipAddress }) => {
    const [invitation] = await inviteTechnician(
      dependencies,
      user,
      { ...body, machineIds: [machine.id] },
      ipAddress,
    );
    if (invitation === undefined)
      throw new Error(`inviteTechnician returned no invitation for machineId ${machine.id}`);
    return invitation;
  }),
  defineRoute(teamEndpoints.inviteToMachines, async (dependencies, { user, body, ipAddress }) =>
    createSinglePage(await inviteTechnician(dependencies, user, body, ipAddress)),
  ),
  defineRoute(teamEndpoints.revokeInvitation, (dependencies, { user, machine, params }) =>
    endInvitation(dependencies, user.id, machine.id, { id: params.invitationId }),
  ),
  defineRoute(teamEndpoints.listReceivedInvitations, async ({ database }, { user }) =>
    createSinglePage(await listReceivedInvitations(database, user)),
  ),
  defineRoute(teamEndpoints.acceptInvitation, async (dependencies, { user, params }) => ({
    machineId: await answerInvitation(dependencies, user, params.invitationId, 'accepted'),
  })),
  defineRoute(teamEndpoints.declineInvitation, async (dependencies, { user, params }) => {
    await answerInvitation(dependencies, user, params.invitationId, 'declined');
  }),
  defineRoute(teamEndpoints.leaveMachine, (dependencies, { user, machine }) =>
    endInvitation(dependencies, user.id, machine.id, { technicianId: user.id }),
  ),
];
