import { expect, test } from 'vitest';
import { createExportContext } from '../../../../../../test/support/export-context';
import { getAccessibleMachine } from '../../machines/machine-access';
import { generateCyclesCsv } from './cycles-csv';

test('exports a failed cycle with its limits, reason and corrective action', async () => {
  const { machine, storeCycles, addCorrectiveAction, getCsvRows } = await createExportContext();
  await storeCycles([{ cycleNumber: 7, startedAt: Date.parse('2026-07-01T10:00:00Z'), minRinseTempC: 80 }]);
  await addCorrectiveAction({ action: 'rewashed', note: 'Twice' });

  expect(await getCsvRows()).toEqual([
    {
      Serial: machine.serial,
      Machine: 'Hood',
      Site: 'Trattoria',
      'Cycle number': '7',
      Start: '2026-07-01 12:00:00 +02:00',
      Program: 'Standard',
      'Wash minimum (°C)': '58',
      'Wash limit (°C)': '55',
      'Rinse minimum (°C)': '80',
      'Rinse limit (°C)': '82',
      Result: 'Fail',
      'HACCP pass': 'false',
      Reason: 'Rinse was too cold',
      'Corrective action': 'Washed the rack again: Twice (Head Chef, 2026-07-10 14:00:00 +02:00)',
      'Cycles missing before': '0',
      'Time uncertain': 'false',
    },
  ]);
});

test('exports 27,000 cycles as 27,000 rows, oldest first', async () => {
  const { storeCycles, getCsvRows } = await createExportContext();
  await storeCycles(Array.from({ length: 27_000 }, () => ({})));

  const rows = await getCsvRows();

  expect(rows.map((row) => Number(row['Cycle number']))).toEqual(
    Array.from({ length: 27_000 }, (_, index) => index + 1),
  );
}, 180_000);

test('queries a page only when the consumer asks for it', async () => {
  const { database, owner, machine, storeCycles } = await createExportContext();
  await storeCycles(Array.from({ length: 600 }, () => ({})));
  let queryCount = 0;
  const countingDatabase = database.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => {
      queryCount += 1;
      return result;
    },
  });
  const ownedMachine = await getAccessibleMachine(database, owner.id, machine.id);
  const chunks = generateCyclesCsv(countingDatabase, { machine: ownedMachine, range: {}, unit: 'celsius' });

  await chunks.next();
  await chunks.next();

  expect(queryCount).toBe(1);
});

test('starts with a byte order mark and ends rows with CRLF', async () => {
  const { getExport } = await createExportContext();

  const { rawPayload } = await getExport('csv');

  expect(rawPayload.toString()).toMatch(/^\uFEFFSerial,.*,Time uncertain\r\n$/);
});

test('keeps commas, quotes and accents in a program name', async () => {
  const { storeCycles, getCsvRows } = await createExportContext();
  await storeCycles([{ programId: 'Caffè, "85°"' }]);

  expect(await getCsvRows()).toMatchObject([{ Program: 'Caffè, "85°"' }]);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['Hood;=1+1', 'Hood; =1+1'],
  ['Hood\n=1+1', 'Hood =1+1'],
])('exports the nickname %j as text', async (nickname, expectedCell) => {
  const { storeCycles, getCsvRows } = await createExportContext({ nickname });
  await storeCycles([{}]);

  expect(await getCsvRows()).toMatchObject([{ Machine: expectedCell }]);
});

test('assigns a cycle at 22:30 UTC on 30 June to 1 July in Rome', async () => {
  const { storeCycles, getCsvRows } = await createExportContext();
  await storeCycles([
    { startedAt: Date.parse('2026-06-30T21:59:59Z') },
    { startedAt: Date.parse('2026-06-30T22:30:00Z') },
    { startedAt: Date.parse('2026-07-01T22:00:00Z') },
  ]);

  expect(await getCsvRows('from=2026-07-01&to=2026-07-01')).toMatchObject([
    { Start: '2026-07-01 00:30:00 +02:00' },
  ]);
});

test('writes the offset of a UTC site as +00:00', async () => {
  const { storeCycles, getCsvRows } = await createExportContext({ timeZone: 'UTC' });
  await storeCycles([{ startedAt: Date.parse('2026-06-30T22:30:00Z') }]);

  expect(await getCsvRows()).toMatchObject([{ Start: '2026-06-30 22:30:00 +00:00' }]);
});

test('rounds a failing minimum down', async () => {
  const { storeCycles, getCsvRows } = await createExportContext();
  await storeCycles([{ minRinseTempC: 81.96 }]);

  expect(await getCsvRows()).toMatchObject([{ 'Rinse minimum (°C)': '81.9' }]);
});

test('uses the caller’s temperature unit', async () => {
  const { storeCycles, selectFahrenheit, getCsvRows } = await createExportContext();
  await storeCycles([{ minRinseTempC: 81.99 }]);
  await selectFahrenheit();

  expect(await getCsvRows()).toMatchObject([{ 'Rinse minimum (°F)': '179.5', 'Rinse limit (°F)': '179.6' }]);
});

test('leaves a missing minimum empty', async () => {
  const { storeCycles, getCsvRows } = await createExportContext();
  await storeCycles([{ minWashTempC: null }]);

  expect(await getCsvRows()).toMatchObject([{ 'Wash minimum (°C)': '' }]);
});

test('exports an aborted cycle as incomplete and not passed', async () => {
  const { storeCycles, getCsvRows } = await createExportContext();
  await storeCycles([{ aborted: true }]);

  expect(await getCsvRows()).toMatchObject([{ Result: 'Incomplete', 'HACCP pass': 'false' }]);
});

test('counts the cycles missing before a record', async () => {
  const { storeCycles, getCsvRows } = await createExportContext();
  await storeCycles([{ cycleNumber: 1 }, { cycleNumber: 5 }]);

  expect((await getCsvRows()).map((row) => row['Cycles missing before'])).toEqual(['0', '3']);
});

test.each(['csv', 'pdf'] as const)('refuses a reversed range for the %s export', async (extension) => {
  const { getExport } = await createExportContext();

  const response = await getExport(extension, 'from=2026-07-02&to=2026-07-01');

  expect(response.json()).toMatchObject({ message: 'to: The last day must not be before the first day.' });
});
