import { DEFAULT_THRESHOLDS, type Thresholds } from '@dishwasher/domain/haccp/threshold-schemas';

export interface ThresholdPreset {
  name: string;
  thresholds: Thresholds;
}

/** The US values are those of the FDA Food Code, 4-501.110 and 4-501.112. "Glasses" is common practice. */
const PRESETS: ThresholdPreset[] = [
  { name: 'Default', thresholds: DEFAULT_THRESHOLDS },
  { name: 'US stationary rack, dual temperature', thresholds: { minWashTempC: 66, minRinseTempC: 82 } },
  { name: 'US stationary rack, single temperature', thresholds: { minWashTempC: 74, minRinseTempC: 74 } },
  { name: 'US single-tank conveyor, dual temperature', thresholds: { minWashTempC: 71, minRinseTempC: 82 } },
  { name: 'Glasses', thresholds: { minWashTempC: 55, minRinseTempC: 63 } },
];

export function areThresholdsEqual(first: Thresholds, second: Thresholds): boolean {
  return first.minWashTempC === second.minWashTempC && first.minRinseTempC === second.minRinseTempC;
}

/** Adds the model's own default unless a preset has the same values. */
export function listPresets(modelDefaults: Thresholds): ThresholdPreset[] {
  if (PRESETS.some(({ thresholds }) => areThresholdsEqual(thresholds, modelDefaults))) return PRESETS;
  return [{ name: 'Default for this model', thresholds: modelDefaults }, ...PRESETS];
}
