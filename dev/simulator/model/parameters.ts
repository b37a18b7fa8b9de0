import type { Parameter } from './messages';
import type { MachineProfile } from './profiles';

/** The codes of the parameters that the model reads. */
export const PARAMETER_CODES = {
  tankTemperature: 'P01',
  rinseTemperature: 'P02',
  standbyReduction: 'P03',
  drainPause: 'P11',
  rinseTime: 'P12',
  detergentDose: 'P21',
  rinseAidDose: 'P22',
  standbyDelay: 'P41',
} as const;

type ParameterRow = [code: string, label: string, value: number, unit: string, range?: ParameterRange];
type ParameterRange = [min: number, max: number, step: number];

const HACCP_PHASES: Record<string, Parameter['haccpPhase']> = {
  [PARAMETER_CODES.tankTemperature]: 'wash',
  [PARAMETER_CODES.rinseTemperature]: 'rinse',
};

/** A row without a range is read-only. */
function createGroup(group: string, rows: ParameterRow[]): Parameter[] {
  return rows.map(([code, label, value, unit, range]) => {
    const [min, max, step] = range ?? [value, value, 1];
    const editableBy = range ? 'service' : 'none';
    return { code, label, group, value, unit, min, max, step, editableBy, haccpPhase: HACCP_PHASES[code] };
  });
}

export function createDefaultParameters(profile: MachineProfile): Parameter[] {
  const washTimeRows = profile.programs.map(({ washTimeCode, name, defaultWashSec }): ParameterRow => [
    washTimeCode,
    `Wash time, ${name}`,
    defaultWashSec,
    's',
    [30, 600, 1],
  ]);
  return [
    ...createGroup('Temperatures', [
      [PARAMETER_CODES.tankTemperature, 'Tank temperature', profile.tankTempC, '°C', [50, 70, 1]],
      [PARAMETER_CODES.rinseTemperature, 'Rinse temperature', profile.rinseTempC, '°C', [65, 90, 0.5]],
      [PARAMETER_CODES.standbyReduction, 'Boiler reduction in standby', 4, 'K', [0, 20, 1]],
      ['P04', 'Safety thermostat limit', 105, '°C'],
    ]),
    ...createGroup('Cycle times', [
      [PARAMETER_CODES.drainPause, 'Drain pause', 6, 's', [2, 20, 1]],
      [PARAMETER_CODES.rinseTime, 'Rinse time', 12, 's', [8, 30, 1]],
      ...washTimeRows,
    ]),
    ...createGroup('Dosing', [
      [PARAMETER_CODES.detergentDose, 'Detergent', 2.5, 'ml/L', [0, 6, 0.1]],
      [PARAMETER_CODES.rinseAidDose, 'Rinse aid', 0.3, 'ml/L', [0, 2, 0.1]],
      ['P23', 'Detergent on first fill', 3, 'ml/L', [0, 6, 0.1]],
    ]),
    ...createGroup('Water', [
      ['P31', 'Water hardness', 8, '°dH', [0, 30, 1]],
      ['P32', 'Water per rack', profile.waterPerCycleL, 'L'],
      ['P33', 'Tank capacity', profile.tankCapacityL, 'L'],
    ]),
    ...createGroup('Energy', [
      [PARAMETER_CODES.standbyDelay, 'Standby after', 30, 'min', [5, 240, 5]],
      ['P42', 'Boiler power', profile.boilerPowerKW, 'kW'],
    ]),
  ];
}
