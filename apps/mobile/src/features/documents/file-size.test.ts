import { formatFileSize } from './file-size';

test('formats a size below one megabyte in kilobytes', () => {
  expect(formatFileSize(240_400)).toBe('240\u00a0kB');
});

test('formats progress in the unit of the total size', () => {
  expect(formatFileSize(3_140_000, 400_000)).toBe('0.4 of 3.1\u00a0MB');
});
