import { getAxisMaximum } from './axis-maximum';

test.each([
  [0, 2],
  [1, 2],
  [3, 4],
  [172, 200],
  [200, 200],
  [201, 300],
])('ends the axis for %i cycles at %i', (maxCount, expectedMaximum) => {
  expect(getAxisMaximum(maxCount)).toBe(expectedMaximum);
});
