import type { Thresholds } from '@dishwasher/domain/haccp/threshold-schemas';
import type { Database } from '../../database/connection';
import type { OwnedMachine } from '../machines/machine-access';
import { getModelThresholds } from '../models/model-queries';

export async function getCurrentThresholds(
  database: Database,
  { ownerId, model }: OwnedMachine,
): Promise<Thresholds> {
  const lastChange = await database
    .selectFrom('thresholdChanges')
    .select('thresholds')
    .where((where) => where.and({ ownerId, model }))
    .orderBy('createdAt', 'desc')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return lastChange?.thresholds ?? getModelThresholds(database, model);
}

export type ThresholdLookup = (ownerId: string | null, time: Date) => Thresholds;

/** Loads the threshold histories of `ownerIds` for `model`, and returns a lookup of those in force at a time. */
export async function loadThresholdLookup(
  database: Database,
  model: string,
  ownerIds: string[],
): Promise<ThresholdLookup> {
  const modelThresholds = await getModelThresholds(database, model);
  const changes = await database
    .selectFrom('thresholdChanges')
    .select(['ownerId', 'createdAt', 'thresholds'])
    .where((where) => where('ownerId', '=', where.fn.any(where.val(ownerIds))))
    .where('model', '=', model)
    .orderBy('createdAt')
    .orderBy('sequence')
    .execute();
  return (ownerId, time) =>
    changes.findLast((change) => change.ownerId === ownerId && change.createdAt <= time)?.thresholds ??
    modelThresholds;
}
