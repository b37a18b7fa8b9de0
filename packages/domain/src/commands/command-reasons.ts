/** The `reason` codes of the machine protocol, and the server's own `supersededByStop`. */
const REASON_TEXTS = new Map([
  ['criticalAlarm', 'A critical alarm is active.'],
  ['machineBusy', 'The machine is busy.'],
  ['doorOpen', 'The door is open.'],
  ['remoteStartDisabled', 'Remote start is turned off at the machine.'],
  ['notRunning', 'No program is running.'],
  ['unknownProgram', 'The machine doesn’t have this program.'],
  ['unknownParameter', 'The machine doesn’t have this setting.'],
  ['parameterReadOnly', 'This setting can’t be changed.'],
  ['parameterOutOfRange', 'A value is outside the machine’s limits.'],
  ['parameterConflict', 'A setting was changed in the meantime.'],
  ['commandExpired', 'The request reached the machine too late.'],
  ['supersededByStop', 'A stop request replaced it.'],
]);

/** Returns user text for a command's `reason`. Any other reason is quoted as the machine's own words. */
export function describeCommandReason(reason: string | null): string {
  if (reason === null) return 'The machine gave no reason.';
  return REASON_TEXTS.get(reason) ?? `The machine says: “${reason}”`;
}
