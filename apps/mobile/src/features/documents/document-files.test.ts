import { getFileName } from './document-files';

test.each([
  ['Operating manual', 'H-500_Operating-manual-1.2-0a1b2c3d.pdf'],
  ['../Wash / rinse: 100%', 'H-500_Wash-rinse-100-1.2-0a1b2c3d.pdf'],
  ['Οδηγίες', 'H-500_1.2-0a1b2c3d.pdf'],
])('names the file of title %s %s', (title, expectedFileName) => {
  const document = { id: '0a1b2c3d-0000-4000-8000-000000000000', model: 'H-500', title, version: '1.2' };

  expect(getFileName(document)).toBe(expectedFileName);
});
