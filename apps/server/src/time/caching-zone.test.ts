import fc from 'fast-check';
import { IANAZone } from 'luxon';
import { expect, test } from 'vitest';
import { getZone } from './caching-zone';

test('changes the offset at the instant of a transition', () => {
  const zone = getZone('Europe/Rome');

  const offsets = ['2026-03-29T00:59:59Z', '2026-03-29T01:00:00Z'].map((time) =>
    zone.offset(Date.parse(time)),
  );

  expect(offsets).toEqual([60, 120]);
});

test('returns the same offsets as an uncached zone', () => {
  const nameArbitrary = fc.constantFrom(
    'Europe/Rome',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Africa/Casablanca',
  );
  const timeArbitrary = fc.noBias(fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) }));

  fc.assert(
    fc.property(nameArbitrary, timeArbitrary, (name, timeMs) => {
      expect(getZone(name).offset(timeMs)).toBe(IANAZone.create(name).offset(timeMs));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
