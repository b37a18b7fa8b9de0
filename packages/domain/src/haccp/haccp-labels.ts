import type { CorrectiveActionKind, CycleResult, FailureReason } from './cycle-schemas';

// User text that the app, the exports and the notifications share.

export const CYCLE_RESULT_LABELS: Record<CycleResult, string> = {
  pass: 'Pass',
  fail: 'Fail',
  incomplete: 'Incomplete',
  exempt: 'Not judged',
};

export const FAILURE_REASON_LABELS: Record<FailureReason, string> = {
  washTooCold: 'Wash was too cold',
  washMissing: 'No wash temperature was recorded',
  washImplausible: 'The wash sensor gave an impossible reading',
  rinseTooCold: 'Rinse was too cold',
  rinseMissing: 'No rinse temperature was recorded',
  rinseImplausible: 'The rinse sensor gave an impossible reading',
};

export const CORRECTIVE_ACTION_LABELS: Record<CorrectiveActionKind, string> = {
  rewashed: 'Washed the rack again',
  sanitizedByHand: 'Sanitized by hand',
  machineTakenOutOfUse: 'Took the machine out of use',
  technicianCalled: 'Called a technician',
  other: 'Other action',
};
