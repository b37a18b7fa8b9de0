import { formatDocumentFileName, formatExportFileName, isFileOfMachine } from './file-names';

const MACHINE = { serial: 'S_1', model: 'H 5.0' };

test.each([
  [formatExportFileName('S_1', [], 'csv'), true],
  [formatExportFileName('S_1', ['2027-01-05', '2027-01-11'], 'pdf'), true],
  [formatExportFileName('S_10', [], 'csv'), false],
  [formatDocumentFileName('H 5.0', ['Manual', '1.2']), true],
  [formatDocumentFileName('H 5.01', ['Manual', '1.2']), false],
])('attributes %s to the machine: %s', (fileName, expectedResult) => {
  expect(isFileOfMachine(fileName, MACHINE)).toBe(expectedResult);
});
