import { expect, test } from 'vitest';
import { createExportContext } from '../../../../../../../test/support/export-context';

const JULY_FIRST_MS = Date.parse('2026-07-01T10:00:00Z');

test('prints Latin, Greek and Cyrillic names', async () => {
  const { getPdfText } = await createExportContext({ nickname: 'Łódź Caffè', siteName: 'Ταβέρνα Кухня' });

  const text = await getPdfText();

  expect(text).toContain('Site Ταβέρνα Кухня');
  expect(text).toContain('Machine Łódź Caffè');
});

test('summarizes the period', async () => {
  const { storeCycles, getPdfText } = await createExportContext();
  await storeCycles([{}, {}, { minRinseTempC: 80 }, { aborted: true }]);

  expect(await getPdfText()).toContain(
    '4 Cycles recorded 66.6% Pass rate 1 Failed 1 Failed, no action 0 Records missing',
  );
});

test('has a line per day, and one for consecutive days without cycles', async () => {
  const { storeCycles, getPdfText } = await createExportContext();
  await storeCycles([{ startedAt: JULY_FIRST_MS }]);

  expect(await getPdfText('from=2026-06-30&to=2026-07-03')).toContain(
    '30 Jun 2026: no cycles recorded ' +
      'Wed 1 Jul 2026 1 1 – – – – 58.0 °C 84.0 °C Pass ' +
      '2 Jul 2026 to 3 Jul 2026: no cycles recorded',
  );
});

test.each([
  ['', '1 Jan 2026 to 10 Jul 2026'],
  ['from=2026-07-01&to=2999-12-31', '1 Jul 2026 to 10 Jul 2026'],
  ['to=2025-03-01', '1 Mar 2025'],
  ['from=2027-01-01&to=2027-01-31', '1 Jan 2027 to 31 Jan 2027'],
])('gives the query "%s" the period %s', async (query, expectedPeriod) => {
  const { getPdfText } = await createExportContext();

  expect(await getPdfText(query)).toContain(`HACCP dishwashing report ${expectedPeriod} Business`);
});

test('lists a failure at its time in Rome, with its corrective action', async () => {
  const { storeCycles, addCorrectiveAction, getPdfText } = await createExportContext();
  await storeCycles([{ startedAt: Date.parse('2026-06-30T22:30:00Z'), minRinseTempC: 81.96 }]);
  await addCorrectiveAction({ action: 'rewashed' });

  expect(await getPdfText('from=2026-07-01&to=2026-07-01')).toContain(
    '1 Jul 2026 00:30 +02:00 Standard Cycle 1 58.0 °C limit 55 °C 81.9 °C limit 82 °C Rinse was too cold ' +
      'Washed the rack again Head Chef, 10 Jul 2026, 14:00 +02:00',
  );
});

test('lists every failure across pages', async () => {
  const { storeCycles, getPdfText } = await createExportContext();
  await storeCycles(Array.from({ length: 300 }, () => ({ minRinseTempC: 80 })));

  expect((await getPdfText()).match(/None recorded/g)).toHaveLength(300);
});

test('states its page count on the last page', async () => {
  const { storeCycles, getPdfText } = await createExportContext();
  await storeCycles(Array.from({ length: 50 }, () => ({ minRinseTempC: 80 })));

  const text = await getPdfText();

  expect(text).toContain(`End of the report, ${text.match(/Page \d+/g)?.length} pages.`);
});

test('uses the caller’s temperature unit', async () => {
  const { storeCycles, selectFahrenheit, getPdfText } = await createExportContext();
  await storeCycles([{ minRinseTempC: 81.99 }]);
  await selectFahrenheit();

  const text = await getPdfText();

  expect(text).toContain('179.5 °F limit 179.6 °F');
  expect(text).not.toContain('°C');
});

test('shows a gap', async () => {
  const { storeCycles, getPdfText } = await createExportContext();
  await storeCycles([{ cycleNumber: 1 }, { cycleNumber: 5, startedAt: JULY_FIRST_MS }]);

  const text = await getPdfText();

  expect(text).toContain('This log is incomplete: it lacks 3 cycles.');
  expect(text).toContain('1 Jul 2026, 12:00 +02:00 5 3 cycles');
});

test('says that a time is uncertain', async () => {
  const { storeCycles, getPdfText } = await createExportContext();
  await storeCycles([{ startedAt: 0 }]);

  expect(await getPdfText()).toContain('The time of 1 cycle is uncertain (10 Jul 2026).');
});

test('shows a change of the limits and the first cycle that it applied to', async () => {
  const { database, owner, storeCycles, getPdfText } = await createExportContext();
  await database
    .insertInto('thresholdChanges')
    .values({
      ownerId: owner.id,
      model: 'H-500',
      previousThresholds: { minWashTempC: 55, minRinseTempC: 82 },
      thresholds: { minWashTempC: 55, minRinseTempC: 74 },
      reason: 'Single temperature',
      createdAt: new Date('2026-06-15T10:00:00Z'),
    })
    .execute();
  await storeCycles([{}, { startedAt: JULY_FIRST_MS }]);

  const text = await getPdfText();

  expect(text).toContain('The limits changed in this period.');
  expect(text).toContain('1 Jul 2026, 12:00 +02:00 at least 55 °C at least 74 °C');
  expect(text).toContain('74 °C was 82 °C Single temperature');
});

test('lists the maintenance of the period only', async () => {
  const { database, owner, machine, getPdfText } = await createExportContext();
  const log = { machineId: machine.id, ownerId: owner.id, alarmIds: [], createdAt: new Date(0) };
  await database
    .insertInto('maintenanceLogs')
    .values([
      { ...log, kind: 'ordinary', doneOn: '2026-06-30', notes: 'Cleaned' },
      { ...log, kind: 'ordinary', doneOn: '2026-07-01', notes: 'Descaled' },
    ])
    .execute();

  expect(await getPdfText('from=2026-07-01')).toContain(
    'Work done 1 Jul 2026 Ordinary Deleted account Descaled Verification',
  );
});
