import type { ModelCatalog } from '@dishwasher/domain/models/model-schemas';
import type { Database } from '../../database/connection';

/** Creates or replaces the model's catalog entry. */
export async function importModel(database: Database, catalog: ModelCatalog): Promise<void> {
  const row = {
    model: catalog.model,
    name: catalog.name,
    kind: catalog.kind,
    alarmTexts: JSON.stringify(catalog.alarms),
    maintenanceIntervalDays: catalog.maintenanceInterval.days ?? null,
    maintenanceIntervalCycles: catalog.maintenanceInterval.cycles ?? null,
    defaultThresholds: catalog.defaultThresholds ?? null,
  };
  await database
    .insertInto('models')
    .values(row)
    .onConflict((conflict) => conflict.column('model').doUpdateSet(row))
    .execute();
}
