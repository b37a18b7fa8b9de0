import { getFileName } from './document-files';

test.each([
  ['Operating manual', 'Operating-manual-1.2-0a1b2c3d.pdf'],
  ['../Wash / rinse: 100%', 'Wash-rinse-100-1.2-0a1b2c3d.pdf'],
  ['Οδηγίες', '1.2-0a1b2c3d.pdf'],
])('names the file of title %s %s', (title, expectedFileName) => {
  const document = { id: '0a1b2c3d-0000-4000-8000-000000000000', title, version: '1.2' };

  expect(getFileName(document)).toBe(expectedFileName);
});
