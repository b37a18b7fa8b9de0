import type { Role } from '../accounts/account-schemas';
import type { AlarmText } from '../models/model-schemas';
import { type Alarm, type AlarmSeverity, alarmSeveritySchema } from './alarm-schemas';

const GENERIC_STEPS = [
  'Read the message on the machine’s display.',
  'Look up the code in the machine’s manual.',
];

/** Returns a positive number if `first` is more severe than `second`. */
export function compareSeverities(first: AlarmSeverity, second: AlarmSeverity): number {
  return alarmSeveritySchema.options.indexOf(first) - alarmSeveritySchema.options.indexOf(second);
}

export function describeAlarm(
  code: string,
  alarmTexts: AlarmText[],
  role: Role,
): Pick<Alarm, 'description' | 'steps'> {
  const alarmText = alarmTexts.find((candidate) => candidate.code === code);
  if (alarmText === undefined) return { description: `The machine reports ${code}`, steps: GENERIC_STEPS };
  const visibleSteps = alarmText.steps.filter((step) => role === 'service' || !step.technicianOnly);
  return { description: alarmText.description, steps: visibleSteps.map((step) => step.text) };
}
