import { expect, test } from 'vitest';
import { parseDecimal } from './decimal';

test.each([
  ['82,5', 82.5],
  [' 82.5 ', 82.5],
  [',5', 0.5],
  ['-3', -3],
  ['', null],
  ['8,2,5', null],
  ['1e3', null],
  ['8 2', null],
])('parses "%s" as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
