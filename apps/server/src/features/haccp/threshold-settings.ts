import type { Page, PageQuery } from '@dishwasher/domain/api/pagination';
import type {
  ThresholdChange,
  ThresholdEdit,
  ThresholdSettings,
} from '@dishwasher/domain/haccp/threshold-schemas';
import type { Database } from '../../database/connection';
import { fetchPage, mapPage } from '../../database/pagination';
import { emitSignals } from '../../database/signals';
import type { Dependencies } from '../../dependencies';
import { formatSiteTime } from '../../time/site-time';
import { selectUserName } from '../accounts/user-names';
import { lockAccessibleMachine, type OwnedMachine } from '../machines/machine-access';
import { getModelThresholds } from '../models/model-queries';
import { createNotification } from '../notifications/create-notification';
import { getCurrentThresholds } from './threshold-queries';

type AffectedMachine = ThresholdSettings['affectedMachines'][number] & { memberId: string | null };

/** `memberId` is null for a machine that `userId` cannot access. */
async function listAffectedMachines(
  database: Database,
  userId: string,
  { ownerId, model }: OwnedMachine,
): Promise<AffectedMachine[]> {
  return database
    .selectFrom('machines')
    .leftJoin('machineAccess', (join) =>
      join.onRef('machineId', '=', 'machines.id').on('userId', '=', userId),
    )
    .select(['id', 'nickname', 'siteName', 'userId as memberId'])
    .where((where) => where.and({ ownerId, model }))
    .orderBy('nickname')
    .execute();
}

export async function getThresholdSettings(
  database: Database,
  userId: string,
  machine: OwnedMachine,
): Promise<ThresholdSettings> {
  const affectedMachines = await listAffectedMachines(database, userId, machine);
  return {
    thresholds: await getCurrentThresholds(database, machine),
    modelDefaults: await getModelThresholds(database, machine.model),
    affectedMachineCount: affectedMachines.length,
    affectedMachines: affectedMachines.filter(({ memberId }) => memberId !== null),
  };
}

export async function changeThresholds(
  dependencies: Dependencies<'clock' | 'database' | 'jobQueue'>,
  authorId: string,
  { id: machineId, ownerId }: OwnedMachine,
  { reason, ...thresholds }: ThresholdEdit,
): Promise<ThresholdSettings> {
  return dependencies.database.transaction().execute(async (transaction) => {
    // The thresholds are shared by the owner's machines, so the owner's row serializes their edits.
    await transaction.selectFrom('users').select('id').where('id', '=', ownerId).forNoKeyUpdate().execute();
    const machine = await lockAccessibleMachine(transaction, authorId, machineId);
    const previousThresholds = await getCurrentThresholds(transaction, machine);
    await transaction
      .insertInto('thresholdChanges')
      .values({
        ownerId: machine.ownerId,
        model: machine.model,
        authorId,
        previousThresholds,
        thresholds,
        reason,
        createdAt: dependencies.clock.getTime(),
      })
      .execute();

    await createNotification(transaction, dependencies, [machine.ownerId], {
      template: 'thresholdChange',
      kind: 'thresholdChange',
      title: 'HACCP limits changed',
      body: `The new limits apply to all your ${machine.model} machines.`,
      machineId,
    });
    const affectedMachines = await listAffectedMachines(transaction, authorId, machine);
    await emitSignals(
      transaction,
      affectedMachines.map(({ id }) => ({
        type: 'machineChanged',
        machineId: id,
        resources: ['machine', 'thresholds'],
      })),
    );
    return getThresholdSettings(transaction, authorId, machine);
  });
}

export async function listThresholdChanges(
  database: Database,
  { ownerId, model, timeZone }: OwnedMachine,
  pageQuery: PageQuery,
): Promise<Page<ThresholdChange>> {
  const query = database
    .selectFrom('thresholdChanges')
    .selectAll()
    .select(selectUserName('thresholdChanges.authorId').as('authorName'))
    .where((where) => where.and({ ownerId, model }));
  const page = await fetchPage(query, { timeColumn: 'createdAt', sequenceColumn: 'sequence' }, pageQuery);
  return mapPage(page, (row) => ({ ...row, changedAt: formatSiteTime(row.createdAt, timeZone) }));
}
