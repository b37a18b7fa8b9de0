import { parse } from 'csv-parse/sync';
import { createManager, signInAgain } from './accounts';
import { createPairedMachine, insertCycles } from './machines';
import { buildCycle } from './messages';
import { extractPdfText } from './pdf-text';
import { clock, server } from './test-server';

const FIRST_CYCLE_MS = Date.parse('2026-06-01T10:00:00Z');

/** A machine in Rome, paired on 1 January 2026. The clock then shows 10 July 2026, 14:00 in Rome. */
export async function createExportContext(settings = {}) {
  clock.setTime('2026-01-01T12:00:00Z');
  const manager = await createManager({ name: 'Head Chef' });
  const { machine } = await createPairedMachine({
    owner: manager,
    nickname: 'Hood',
    siteName: 'Trattoria',
    ...settings,
  });
  clock.setTime('2026-07-10T12:00:00Z');
  const owner = await signInAgain(manager);

  function getExport(extension: 'csv' | 'pdf', query = '') {
    const headers = { authorization: `Bearer ${owner.token}` };
    return server.http.inject({ url: `${machine.path}/cycles.${extension}?${query}`, headers });
  }

  return {
    owner,
    machine,
    database: server.dependencies.database,
    getExport,
    getCsvRows: async (query?: string) =>
      parse<Record<string, string>>((await getExport('csv', query)).rawPayload, { bom: true, columns: true }),
    getPdfText: async (query?: string) => extractPdfText((await getExport('pdf', query)).rawPayload),
    selectFahrenheit: () => owner.patch('/me', { temperatureUnit: 'fahrenheit' }),

    /** By default the cycles pass, are numbered from 1 and start a minute apart from 1 June 2026. */
    storeCycles: (cycles: Record<string, unknown>[]) =>
      insertCycles(
        machine,
        cycles.map(({ startedAt, ...overrides }, index) =>
          buildCycle(index + 1, Number(startedAt ?? FIRST_CYCLE_MS + index * 60_000), overrides),
        ),
      ),

    /** Adds the action to the newest cycle. */
    async addCorrectiveAction(entry: object) {
      const { body } = await owner.get(`${machine.path}/cycles`);
      await owner.post(`${machine.path}/cycles/${body.items[0].id}/corrective-actions`, entry);
    },
  };
}
