import { DEFAULT_THRESHOLDS, type Thresholds } from '@dishwasher/domain/haccp/threshold-schemas';
import type { AlarmText } from '@dishwasher/domain/models/model-schemas';
import type { Database } from '../../database/connection';

export async function listAlarmTexts(database: Database, model: string): Promise<AlarmText[]> {
  const row = await database
    .selectFrom('models')
    .select('alarmTexts')
    .where('model', '=', model)
    .executeTakeFirst();
  return row?.alarmTexts ?? [];
}

export async function getModelThresholds(database: Database, model: string): Promise<Thresholds> {
  const row = await database
    .selectFrom('models')
    .select('defaultThresholds')
    .where('model', '=', model)
    .executeTakeFirst();
  return row?.defaultThresholds ?? DEFAULT_THRESHOLDS;
}
