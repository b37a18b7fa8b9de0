import { expect, test } from 'vitest';
import { getPassRatePct, judgeCycle } from './haccp-rules';
import { DEFAULT_THRESHOLDS } from './threshold-schemas';

const CYCLE_AT_LIMITS = { minWashTempC: 55, minRinseTempC: 82, aborted: false, haccpExempt: false };

test.each([
  [{}, 'pass', []],
  [{ minWashTempC: 54.99 }, 'fail', ['washTooCold']],
  [{ minRinseTempC: 81.99 }, 'fail', ['rinseTooCold']],
  [{ minWashTempC: null, minRinseTempC: 327.67 }, 'fail', ['washMissing', 'rinseImplausible']],
  [{ aborted: true, minRinseTempC: null }, 'incomplete', []],
  [{ haccpExempt: true, minRinseTempC: 20 }, 'exempt', []],
])('judges %j as %s', (overrides, result, failureReasons) => {
  expect(judgeCycle({ ...CYCLE_AT_LIMITS, ...overrides }, DEFAULT_THRESHOLDS)).toEqual({
    result,
    failureReasons,
  });
});

test('one failure never rounds up to a pass rate of 100', () => {
  expect(getPassRatePct({ passedCount: 99_999, failedCount: 1 })).toBe(99.9);
});

test('there is no pass rate without judged cycles', () => {
  expect(getPassRatePct({ passedCount: 0, failedCount: 0 })).toBeNull();
});
