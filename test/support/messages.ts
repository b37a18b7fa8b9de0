export const CRITICAL_ALARM = { code: 'E21', severity: 'critical' };
export const WARNING_ALARM = { code: 'W05', severity: 'warning' };

const PARAMETER = { group: 'Temperatures', unit: '°C', editableBy: 'service' };

export const CONFIGURATION = {
  firmwareVersion: '1.9',
  programs: [
    { id: 'standard', name: 'Standard', durationSec: 120, washTempC: 60, rinseTempC: 85 },
    { id: 'drain', name: 'Drain', durationSec: 60, washTempC: null, rinseTempC: null, haccpExempt: true },
  ],
  parameters: [
    { ...PARAMETER, code: 'P01', label: 'Tank temperature', value: 60, min: 50, max: 70, haccpPhase: 'wash' },
    {
      ...PARAMETER,
      code: 'P02',
      label: 'Rinse temperature',
      value: 85,
      min: 65,
      max: 90,
      haccpPhase: 'rinse',
    },
    { ...PARAMETER, code: 'P03', label: 'Boiler limit', value: 98, min: 90, max: 100, editableBy: 'none' },
  ],
};

/** A valid change for CONFIGURATION. */
export const RINSE_CHANGE = { code: 'P02', value: 86, expectedValue: 85 };

/** Only the eight required fields, unless `overrides` adds more. */
export function buildTelemetry(serial: string, time: Date, overrides = {}) {
  return {
    serial,
    ts: time.toISOString(),
    status: 'idle',
    tankTempC: 60,
    rinseTempC: 85,
    detergentPct: 70,
    rinseAidPct: 50,
    alarms: [],
    ...overrides,
  };
}

/** A passing cycle of 120 seconds. */
export function buildCycle(cycleNumber: number, startedAt: string | number, overrides = {}) {
  return {
    cycleNumber,
    programId: 'standard',
    startedAt,
    endedAt: new Date(startedAt).getTime() + 120_000,
    minWashTempC: 58,
    minRinseTempC: 84,
    loadFillPct: 75,
    tempSamples: [{ t: 0, wash: 60, rinse: 85 }],
    ...overrides,
  };
}
