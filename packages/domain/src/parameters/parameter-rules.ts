import { ApplicationError } from '../errors/application-error';
import { DEFAULT_THRESHOLDS, type Thresholds } from '../haccp/threshold-schemas';
import { TEMPERATURE_SYMBOLS } from '../units/temperature';
import type { Parameter, ParameterBatch, ParameterChange } from './parameter-schemas';

export function isTemperatureParameter({ unit }: Pick<Parameter, 'unit'>): boolean {
  return unit === TEMPERATURE_SYMBOLS.celsius;
}

export function isValueInRange({ min, max }: Parameter, value: number): boolean {
  return value >= min && value <= max;
}

/**
 * Returns the limit in °C below which a value of `parameter` needs the HACCP confirmation, or null if it
 * has none. If none of `parameters` declares `haccpPhase`, every temperature counts as a rinse setting.
 */
export function getHaccpLimit(
  parameter: Parameter,
  parameters: Parameter[],
  thresholds: Thresholds,
): number | null {
  const hasDeclaredPhases = parameters.some(({ haccpPhase }) => haccpPhase);
  const isRinseSetting = hasDeclaredPhases
    ? parameter.haccpPhase === 'rinse'
    : isTemperatureParameter(parameter);
  if (isRinseSetting) return Math.max(DEFAULT_THRESHOLDS.minRinseTempC, thresholds.minRinseTempC);
  return parameter.haccpPhase === 'wash' ? thresholds.minWashTempC : null;
}

export function listChangesBelowHaccpLimit(
  changes: ParameterChange[],
  parameters: Parameter[],
  thresholds: Thresholds,
): ParameterChange[] {
  return changes.filter(({ code, value }) => {
    const limitC = getHaccpLimit(getParameter(parameters, code), parameters, thresholds);
    return limitC !== null && value < limitC;
  });
}

/** Throws an ApplicationError unless the whole batch can be sent to the machine. */
export function assertValidParameterBatch(
  { changes, haccpConfirmed }: ParameterBatch,
  parameters: Parameter[],
  thresholds: Thresholds,
): void {
  for (const change of changes) assertValidChange(change, getParameter(parameters, change.code));

  const [unconfirmedChange] = haccpConfirmed
    ? []
    : listChangesBelowHaccpLimit(changes, parameters, thresholds);
  if (unconfirmedChange !== undefined) {
    const { code, value } = unconfirmedChange;
    throw new ApplicationError(
      'haccpConfirmationRequired',
      `value ${value} for ${code} is below its HACCP limit and requires haccpConfirmed`,
      { parameterCode: code },
    );
  }
}

function getParameter(parameters: Parameter[], code: string): Parameter {
  const parameter = parameters.find((candidate) => candidate.code === code);
  if (parameter !== undefined) return parameter;
  throw new ApplicationError('unknownParameter', `the machine has no parameter ${code}`, {
    parameterCode: code,
  });
}

function assertValidChange({ code, value, expectedValue }: ParameterChange, parameter: Parameter): void {
  const details = { parameterCode: code };
  if (parameter.editableBy !== 'service') {
    throw new ApplicationError('parameterReadOnly', `parameter ${code} is not editable`, details);
  }
  if (!isValueInRange(parameter, value)) {
    const message = `value ${value} for ${code} is outside [${parameter.min}, ${parameter.max}]`;
    throw new ApplicationError('parameterOutOfRange', message, details);
  }
  if (expectedValue !== parameter.value) {
    const message = `expectedValue ${expectedValue} for ${code} differs from its value ${parameter.value}`;
    throw new ApplicationError('parameterConflict', message, details);
  }
}
