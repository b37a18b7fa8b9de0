import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createAdminContext, runAdminWith } from '../../../../test/support/admin-cli';
import { writeTemporaryFile } from '../../../../test/support/temporary-files';

const CATALOG = { model: 'x-1', name: 'Hood 85°', kind: 'hood' };
const DOCUMENT_OPTIONS = ['--model', 'x-1', '--kind', 'manual', '--title', 'Manual', '--version', '1.10'];

async function createContextWithRejectedMessages(payloads: Record<string, string>) {
  const context = await createAdminContext();
  for (const [serial, payload] of Object.entries(payloads)) {
    await context.runAdmin(['provision-machine', '--serial', serial, '--model', 'H-500']);
    await context.database
      .insertInto('rejectedMessages')
      .values(({ selectFrom }) => ({
        machineId: selectFrom('machines').select('id').where('serial', '=', serial),
        topic: 'telemetry',
        code: 'invalidPayload',
        message: 'ts: Invalid input',
        payloadExcerpt: Buffer.from(payload),
        receivedAt: new Date('2026-07-01T10:00:00Z'),
      }))
      .execute();
  }
  return context;
}

test('prints the help without DATABASE_URL', async () => {
  expect(await runAdminWith({}, ['--help'])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('provision-machine'),
  });
});

test('names DATABASE_URL when it is missing', async () => {
  expect(await runAdminWith({}, ['list-rejected-messages'])).toMatchObject({
    exitCode: 1,
    stderr: 'error: invalid settings in the environment or .env: DATABASE_URL is required\n',
  });
});

test('import-model stores a catalog that has a byte order mark', async () => {
  const { runAdmin, database } = await createAdminContext();

  await runAdmin(['import-model', writeTemporaryFile('model.json', `\uFEFF${JSON.stringify(CATALOG)}`)]);

  expect(await database.selectFrom('models').select('name').where('model', '=', 'X-1').execute()).toEqual([
    { name: 'Hood 85°' },
  ]);
});

test.each([
  ['invalid JSON', '{"model": ', 'is not valid JSON'],
  ['another encoding', Buffer.from(JSON.stringify(CATALOG), 'latin1'), 'is not UTF-8 text'],
  ['a misspelled key', JSON.stringify({ ...CATALOG, alarm: [] }), 'Unrecognized key: "alarm"'],
  ['an invalid field', JSON.stringify({ ...CATALOG, kind: 'tunnel' }), 'kind: Invalid option'],
])('import-model refuses %s', async (_name, content, expectedMessage) => {
  expect(await runAdminWith({}, ['import-model', writeTemporaryFile('model.json', content)])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('publish-document copies the file and lists it', async () => {
  const { runAdmin, database, directory } = await createAdminContext();

  await runAdmin(['publish-document', writeTemporaryFile('manual.pdf', '%PDF-1.7'), ...DOCUMENT_OPTIONS]);

  const document = await database.selectFrom('documents').selectAll().executeTakeFirstOrThrow();
  expect(document).toMatchObject({ model: 'X-1', kind: 'manual', title: 'Manual', version: '1.10' });
  expect(readdirSync(directory)).toEqual([`${document.id}.pdf`]);
});

test('publish-document refuses a file that is not a PDF', async () => {
  const { runAdmin } = await createAdminContext();
  const filePath = writeTemporaryFile('manual.pdf', 'text');

  const { stderr } = await runAdmin(['publish-document', filePath, ...DOCUMENT_OPTIONS]);

  expect(stderr).toBe(`error: file ${filePath} is not a PDF\n`);
});

test('list-rejected-messages lists the newest first', async () => {
  const { runAdmin } = await createContextWithRejectedMessages({ S1: '{}', S2: '[]' });

  const { stdout } = await runAdmin(['list-rejected-messages', '--json']);

  expect(JSON.parse(stdout)).toMatchObject([{ serial: 'S2' }, { serial: 'S1' }]);
});

test('list-rejected-messages filters by serial', async () => {
  const { runAdmin } = await createContextWithRejectedMessages({ S1: '{}', S2: '[]' });

  const { stdout } = await runAdmin(['list-rejected-messages', '--serial', 's1']);

  expect(stdout).toBe('2026-07-01T10:00:00.000Z S1 telemetry invalidPayload: ts: Invalid input\n  {}\n');
});

test('list-rejected-messages escapes the control characters of a payload', async () => {
  const { runAdmin } = await createContextWithRejectedMessages({ S1: '\u001B[2J' });

  expect((await runAdmin(['list-rejected-messages'])).stdout).toContain('  \\u001b[2J\n');
});
