import { expect, test } from 'vitest';
import { writeTemporaryFile } from '../../../../test/support/temporary-files';
import { MODEL_COLUMN, SERIAL_COLUMN } from './machine-rows';
import { readCsvRows } from './read-csv-rows';

function readMachineRows(content: string | Buffer) {
  return readCsvRows(writeTemporaryFile('machines.csv', content), [SERIAL_COLUMN, MODEL_COLUMN]);
}

test.each([
  ['commas', 'serial,model\nS1,H-500\n'],
  ['a byte order mark and CRLF', '\uFEFFserial,model\r\nS1,H-500\r\n'],
  ['CR line ends', 'serial,model\rS1,H-500'],
  ['semicolons', 'serial;model;note\nS1;H-500;1,5 kW\n'],
  ['tabs in UTF-16', Buffer.from('\uFEFFserial\tmodel\r\nS1\tH-500\r\n', 'utf16le')],
  ['an empty first column between tabs', '\tserial\tmodel\n\tS1\tH-500\n'],
  ['a separator hint', 'sep=;\nserial;model\nS1;H-500\n'],
  ['title rows', 'Machines, March\n\nserial,model\nS1,H-500\n'],
  ['empty rows', 'serial,model\n,\n\nS1,H-500\n , \n'],
  ['other header spellings and order', 'MODEL CODE,Serial No.\nH-500,S1\n'],
  ['quotes and spaces', '"serial", "model"\n" S1 ", "H-500"\u00A0\n'],
  ['a repeated header', 'serial,model\nS1,H-500\nserial,model\n'],
  ['Windows-1252 in another column', Buffer.from('serial,model,site\nS1,H-500,Caffè\n', 'latin1')],
])('reads a file with %s', async (_name, content) => {
  expect(await readMachineRows(content)).toMatchObject([{ values: ['S1', 'H-500'] }]);
});

test('numbers the rows as a spreadsheet does', async () => {
  const rows = await readMachineRows('Title\n\nserial,model,note\nS1,H-500,"two\nlines"\nS2,U-300,\n');

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 5]);
});

test.each([
  ['no header', 'S1,H-500\n', 'header row that has the columns serial, model'],
  ['no data row', 'serial,model\n', 'has no rows below its header'],
  ['two serial columns', 'serial,S/N,model\nS1,S2,H-500\n', '"serial" and "S/N" both mean serial'],
  ['an unclosed quote', 'serial,model\nS1,"H-500\nS2,H-500\n', 'Quote Not Closed'],
])('refuses a file with %s', async (_name, content, expectedMessage) => {
  await expect(readMachineRows(content)).rejects.toThrow(expectedMessage);
});
