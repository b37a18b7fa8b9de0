import { expect, test } from 'vitest';
import { formatPairingUrl, parsePairingUrl } from './pairing-url';

test('formats a label', () => {
  expect(formatPairingUrl({ serial: 'S1', code: 'ABCD-EFGH-0123' })).toBe(
    'dishwasher-remote://pair?serial=S1&code=ABCD-EFGH-0123',
  );
});

test('normalizes the serial and the code, with Crockford’s aliases', () => {
  expect(parsePairingUrl('dishwasher-remote://pair?serial=s1&code=abcd-efgh-oIl3')).toEqual({
    serial: 'S1',
    code: 'ABCDEFGH0113',
  });
});

test.each(['https://example.com/pair?serial=S1&code=A', 'dishwasher-remote://pair?serial=S1', ''])(
  'refuses "%s"',
  (text) => {
    expect(parsePairingUrl(text)).toBeNull();
  },
);
