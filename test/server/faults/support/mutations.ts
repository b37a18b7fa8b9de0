import fc from 'fast-check';

const EDGE_STRINGS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\uD800',
    '\u{1F9FD}',
    '\r\n',
    '%',
    '\\',
    `'"; --`,
    '{}',
    'null',
    'x'.repeat(3000),
  ],
  ...[
    '__proto__',
    'constructor',
    '-1',
    '1e999',
    '99999999999999_999999999999999',
    '0_0',
    'Etc/GMT+12',
    'Factory',
  ],
  ...[
    '0000-01-01',
    '2000-01-01',
    '2999-12-31',
    '2026-02-30',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
  ],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'],
];
const EDGE_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 32 - 1, 8.64e15, 2 ** 53, 1e308, -1e308];

const stringArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_STRINGS), weight: 3 },
  fc.string({ unit: 'binary' }),
);

/** Random choices that turn a valid value into a nearly valid one. */
export const mutationArbitrary = fc.record({
  nodeIndex: fc.noBias(fc.nat()),
  // A value of the same type gets further into the server than one that fails the first check.
  operation: fc.constantFrom('sameType', 'sameType', 'sameType', 'anyType', 'remove', 'rename'),
  string: stringArbitrary,
  number: fc.oneof(fc.constantFrom(...EDGE_NUMBERS), fc.double({ noNaN: true, noDefaultInfinity: true })),
  json: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
});

export const garbageArbitrary = fc
  .oneof(
    fc.uint8Array(),
    fc.json({ stringUnit: 'binary' }),
    fc.json().map((json) => json.slice(0, -1)),
    stringArbitrary,
  )
  .map((content) => Buffer.from(content));

/** Only the first two items of an array count, so that a long array does not draw most mutations. */
function listNodes(parent) {
  if (typeof parent !== 'object' || parent === null) return [];
  const keys = Array.isArray(parent) ? Object.keys(parent).slice(0, 2) : Object.keys(parent);
  return keys.flatMap((key) => [{ parent, key }, ...listNodes(parent[key])]);
}

function getSameTypeValue(value, { string, number, json }) {
  if (typeof value === 'string') return string;
  if (typeof value === 'number') return number;
  return Array.isArray(value) ? [...value, ...value] : json;
}

/** Returns a copy of `validValue` with one property replaced, removed or renamed. */
export function applyMutation(validValue: object, mutation) {
  const copy = structuredClone(validValue);
  const nodes = listNodes(copy);
  const { parent, key } = nodes[mutation.nodeIndex % nodes.length];
  const value = parent[key];
  if (mutation.operation === 'sameType') parent[key] = getSameTypeValue(value, mutation);
  else if (mutation.operation === 'anyType') parent[key] = mutation.json;
  else delete parent[key];
  // An assignment to `__proto__` would not create the property.
  if (mutation.operation === 'rename')
    Object.defineProperty(parent, mutation.string, {
      value,
      enumerable: true,
      configurable: true,
      writable: true,
    });
  return copy;
}
