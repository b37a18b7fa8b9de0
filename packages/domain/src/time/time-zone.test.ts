import { expect, test } from 'vitest';
import { timeZoneSchema } from './time-zone';

test('corrects the letter case of a time zone', () => {
  expect(timeZoneSchema.parse(' europe/rome ')).toBe('Europe/Rome');
});

test('keeps a name that Intl resolves to an older alias', () => {
  expect(timeZoneSchema.parse('Asia/Kolkata')).toBe('Asia/Kolkata');
});

test('refuses a fixed offset, which has no daylight saving rules', () => {
  expect(timeZoneSchema.safeParse('+02:00').success).toBe(false);
});
