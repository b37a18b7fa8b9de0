import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { createAdminContext } from '../../../../test/support/admin-cli';
import { extractPdfText } from '../../../../test/support/pdf-text';
import { writeTemporaryFile } from '../../../../test/support/temporary-files';
import { hashSecret } from '../features/provisioning/machine-secrets';

const PROVISION_S1 = ['provision-machine', '--serial', 'S1', '--model', 'H-500', '--json'];

async function createContext() {
  const context = await createAdminContext();
  const outputPath = join(context.directory, 'secrets.csv');
  return {
    ...context,
    outputPath,
    labelsPath: join(context.directory, 'labels.pdf'),
    listMachines: () => context.database.selectFrom('machines').selectAll().orderBy('serial').execute(),
    provisionS1: async () => JSON.parse((await context.runAdmin(PROVISION_S1)).stdout),
    provisionCsv: (csv: string, ...args: string[]) =>
      context.runAdmin([
        'provision-machines',
        writeTemporaryFile('in.csv', csv),
        '--output',
        outputPath,
        ...args,
      ]),
  };
}

function createFailingStream() {
  const stream = new Writable({ write: (_chunk, _encoding, callback) => callback(new Error('ENOSPC')) });
  return stream.on('error', () => undefined);
}

test('provision-machine prints the serial and both secrets as JSON', async () => {
  const { provisionS1 } = await createContext();

  expect(await provisionS1()).toEqual({
    serial: 'S1',
    pairingCode: expect.stringMatching(/^[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}$/),
    machineSecret: expect.stringMatching(/^[0-9a-f]{64}$/),
  });
});

test('provision-machine normalizes the serial and the model', async () => {
  const { runAdmin, listMachines } = await createContext();

  await runAdmin(['provision-machine', '--serial', ' s1 ', '--model', 'h-500']);

  expect(await listMachines()).toMatchObject([{ serial: 'S1', model: 'H-500' }]);
});

test('provision-machine warns about a model without a catalog entry', async () => {
  const { runAdmin } = await createContext();

  expect(await runAdmin(['provision-machine', '--serial', 'S1', '--model', 'X-1'])).toMatchObject({
    exitCode: 0,
    stderr: 'warning: model X-1 has no catalog entry; add one with import-model\n',
  });
});

test('provision-machine refuses a provisioned serial', async () => {
  const { runAdmin } = await createContext();
  await runAdmin(PROVISION_S1);

  expect(await runAdmin(PROVISION_S1)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'error: serial S1 is already provisioned\n',
  });
});

test('provision-machine refuses a serial with an MQTT wildcard', async () => {
  const { runAdmin } = await createContext();

  expect(await runAdmin(['provision-machine', '--serial', 'S#', '--model', 'H-500'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("option '--serial <serial>' argument 'S#' is invalid"),
  });
});

test('provision-machine stores nothing if the secrets cannot be printed', async () => {
  const { runAdmin, listMachines } = await createContext();

  const { exitCode } = await runAdmin(PROVISION_S1, createFailingStream());

  expect(exitCode).toBe(1);
  expect(await listMachines()).toEqual([]);
});

test('provision-machines writes the secrets whose hashes it stores', async () => {
  const { provisionCsv, outputPath, listMachines } = await createContext();

  await provisionCsv('serial,model\ns1,H-500\nS2,u-300\n');

  const rows = parse<Record<string, string>>(readFileSync(outputPath), { columns: true });
  expect(await listMachines()).toMatchObject([
    { serial: 'S1', model: 'H-500', secretHash: hashSecret(rows[0]!.machineSecret!) },
    { serial: 'S2', model: 'U-300', secretHash: hashSecret(rows[1]!.machineSecret!) },
  ]);
});

test('provision-machines makes the secrets readable by their owner only', async () => {
  const { provisionCsv, outputPath } = await createContext();

  await provisionCsv('serial,model\nS1,H-500\n');

  expect(statSync(outputPath).mode & 0o777).toBe(0o600);
});

test('provision-machines lists every invalid row', async () => {
  const { provisionCsv, provisionS1 } = await createContext();
  await provisionS1();

  const { stderr } = await provisionCsv('serial,model\nS1,H-500\nS2,\nS3,H-500\ns3,H-500\n2.03E+11,#N/A\n');

  expect(stderr.trimEnd().split('\n')).toEqual([
    'error: the file has invalid rows, so nothing was changed',
    'row 2: serial S1 is already provisioned',
    'row 3: model is empty',
    'row 5: serial S3 is also in row 4',
    'row 6: serial 2.03E+11 was rounded by the spreadsheet; format the column as text and enter it again',
    'row 6: model #N/A is an error value of the spreadsheet',
  ]);
});

test('provision-machines stores no row if one is invalid', async () => {
  const { provisionCsv, listMachines } = await createContext();

  await provisionCsv('serial,model\nS1,H-500\nS/2,H-500\n');

  expect(await listMachines()).toEqual([]);
});

test('provision-machines keeps an existing output file', async () => {
  const { provisionCsv, outputPath } = await createContext();
  await provisionCsv('serial,model\nS1,H-500\n');

  const { stderr } = await provisionCsv('serial,model\nS2,H-500\n');

  expect(stderr).toContain('file already exists');
  expect(readFileSync(outputPath, 'utf8')).toContain('S1,H-500');
});

test('provision-machines leaves no machine and no file if the labels cannot be written', async () => {
  const { provisionCsv, outputPath, directory, listMachines } = await createContext();

  await provisionCsv('serial,model\nS1,H-500\n', '--labels', join(directory, 'missing', 'labels.pdf'));

  expect(await listMachines()).toEqual([]);
  expect(existsSync(outputPath)).toBe(false);
});

test('print-labels prints the codes that provision-machines wrote', async () => {
  const { runAdmin, provisionCsv, outputPath, labelsPath } = await createContext();
  await provisionCsv('serial,model\nS1,H-500\n');
  const [row] = parse<Record<string, string>>(readFileSync(outputPath), { columns: true });

  await runAdmin(['print-labels', outputPath, '--output', labelsPath]);

  expect(await extractPdfText(readFileSync(labelsPath))).toBe(
    `Scan in the app to add this machine Model H-500 Serial number S1 Pairing code ${row?.pairingCode}`,
  );
});

test('print-labels refuses a rotated code', async () => {
  const { runAdmin, provisionCsv, outputPath, labelsPath } = await createContext();
  await provisionCsv('serial,model\nS1,H-500\n');
  await runAdmin(['rotate-pairing-code', '--serial', 'S1']);

  const { stderr } = await runAdmin(['print-labels', outputPath, '--output', labelsPath]);

  expect(stderr).toContain('row 2: pairingCode is not the current code of serial S1');
});

test('rotate-pairing-code puts the new code on the label', async () => {
  const { runAdmin, provisionS1, labelsPath } = await createContext();
  await provisionS1();

  const { stdout } = await runAdmin([
    'rotate-pairing-code',
    '--serial',
    'S1',
    '--json',
    '--labels',
    labelsPath,
  ]);

  expect(await extractPdfText(readFileSync(labelsPath))).toContain(JSON.parse(stdout).pairingCode);
});

test('rotate-machine-secret stores the hash of the printed secret', async () => {
  const { runAdmin, provisionS1, listMachines } = await createContext();
  await provisionS1();

  const { stdout } = await runAdmin(['rotate-machine-secret', '--serial', 'S1', '--json']);

  expect(await listMachines()).toMatchObject([{ secretHash: hashSecret(JSON.parse(stdout).machineSecret) }]);
});

test('rotate-machine-secret keeps the old secret if the new one cannot be printed', async () => {
  const { runAdmin, provisionS1, listMachines } = await createContext();
  const { machineSecret } = await provisionS1();

  await runAdmin(['rotate-machine-secret', '--serial', 'S1'], createFailingStream());

  expect(await listMachines()).toMatchObject([{ secretHash: hashSecret(machineSecret) }]);
});

test.each(['rotate-pairing-code', 'rotate-machine-secret'])(
  '%s refuses an unknown serial',
  async (command) => {
    const { runAdmin } = await createContext();

    expect((await runAdmin([command, '--serial', 'S9'])).stderr).toBe(
      'error: serial S9 is not provisioned\n',
    );
  },
);
