import type { User } from '@dishwasher/domain/accounts/account-schemas';
import {
  type Invitation,
  OPEN_INVITATION_STATES,
  type ReceivedInvitation,
  type Team,
} from '@dishwasher/domain/team/team-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { formatSiteTime } from '../../time/site-time';
import type { OwnedMachine } from '../machines/machine-access';

/** Returns the pending and accepted invitations of `machineIds`, oldest first. */
export async function listOpenInvitations(database: Database, machineIds: string[]): Promise<Invitation[]> {
  const rows = await database
    .selectFrom('invitations')
    .innerJoin('machines', 'machines.id', 'invitations.machineId')
    .selectAll('invitations')
    .select('machines.timeZone')
    .select(
      sql<Invitation['technician']>`(
        select json_build_object('id', id, 'name', name, 'company', company, 'certificationNo', certification_no)
        from active_users where id = invitations.technician_id
      )`.as('technician'),
    )
    .where('machineId', 'in', machineIds)
    .where('state', 'in', OPEN_INVITATION_STATES)
    .orderBy('createdAt')
    .orderBy('email')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: formatSiteTime(row.createdAt, row.timeZone) }));
}

export async function getTeam(database: Database, userId: string, machine: OwnedMachine): Promise<Team> {
  const owner = await database
    .selectFrom('activeUsers')
    .select(['name', 'company', 'email'])
    .where('id', '=', machine.ownerId)
    .executeTakeFirstOrThrow();
  const invitations = await listOpenInvitations(database, [machine.id]);
  return {
    owner,
    invitations: invitations.filter(({ state }) => userId === machine.ownerId || state === 'accepted'),
  };
}

export async function listReceivedInvitations(database: Database, user: User): Promise<ReceivedInvitation[]> {
  const rows = await database
    .selectFrom('invitations')
    .innerJoin('machines', 'machines.id', 'invitations.machineId')
    .innerJoin('activeUsers as owner', 'owner.id', 'machines.ownerId')
    .select([
      'invitations.id',
      'invitations.createdAt',
      'owner.company',
      'machineId',
      'nickname',
      'siteName',
      'model',
    ])
    .where('invitations.email', '=', user.email)
    .where('state', '=', 'pending')
    .orderBy('invitations.createdAt', 'desc')
    .orderBy('nickname')
    .execute();
  return rows.map(({ id, company, createdAt, machineId, ...machine }) => ({
    id,
    company,
    createdAt: createdAt.toISOString(),
    machine: user.isEmailVerified ? { id: machineId, ...machine } : null,
  }));
}
