import type { Dependencies } from '../dependencies';
import { getSessionCutoff } from '../features/accounts/sessions';
import { getChemicalLevelCutoff } from '../features/machines/chemical-levels';

export async function deleteExpiredRows({
  clock,
  database,
}: Dependencies<'clock' | 'database'>): Promise<void> {
  const now = clock.getTime();
  await database.deleteFrom('sessions').where('lastUsedAt', '<=', getSessionCutoff(now)).execute();
  await database.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('rateLimits').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('chemicalLevels').where('hour', '<', getChemicalLevelCutoff(now)).execute();
}
