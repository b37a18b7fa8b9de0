import type { DemoModel } from '../../control/control-schemas';

interface WashProgramDefinition {
  id: string;
  name: string;
  /** The parameter that holds the length of the wash phase. */
  washTimeCode: string;
  defaultWashSec: number;
  /** Added to the tank and rinse set points. */
  temperatureOffsetK: number;
}

/** Plausible figures for a fictional model. They are not measurements. */
export interface MachineProfile {
  tankTempC: number;
  rinseTempC: number;
  tankHeatingKPerMin: number;
  boilerHeatingKPerMin: number;
  /** The drop in tank temperature that a full, cold rack causes. */
  rackCoolingK: number;
  waterPerCycleL: number;
  energyPerCycleKWh: number;
  tankCapacityL: number;
  boilerPowerKW: number;
  detergentCanisterL: number;
  rinseAidCanisterL: number;
  cyclesPerDay: number;
  programs: WashProgramDefinition[];
}

const QUICK = { id: 'quick', name: 'Quick', washTimeCode: 'P13', temperatureOffsetK: 0 };
const STANDARD = { id: 'standard', name: 'Standard', washTimeCode: 'P14', temperatureOffsetK: 0 };
const INTENSIVE = { id: 'intensive', name: 'Intensive', washTimeCode: 'P15', temperatureOffsetK: 3 };
const ECO = { id: 'eco', name: 'Eco', washTimeCode: 'P16', temperatureOffsetK: -1 };

export const PROFILES: Record<DemoModel, MachineProfile> = {
  'H-500': {
    tankTempC: 60,
    rinseTempC: 85,
    tankHeatingKPerMin: 0.9,
    boilerHeatingKPerMin: 13,
    rackCoolingK: 4,
    waterPerCycleL: 2.8,
    energyPerCycleKWh: 0.3,
    tankCapacityL: 35,
    boilerPowerKW: 9,
    detergentCanisterL: 20,
    rinseAidCanisterL: 5,
    cyclesPerDay: 280,
    programs: [
      { ...QUICK, defaultWashSec: 42 },
      { ...STANDARD, defaultWashSec: 102 },
      { ...INTENSIVE, defaultWashSec: 222 },
      { ...ECO, defaultWashSec: 162 },
    ],
  },
  'U-300': {
    tankTempC: 60,
    rinseTempC: 84,
    tankHeatingKPerMin: 1.5,
    boilerHeatingKPerMin: 11,
    rackCoolingK: 3.6,
    waterPerCycleL: 2.4,
    energyPerCycleKWh: 0.25,
    tankCapacityL: 15,
    boilerPowerKW: 4.9,
    detergentCanisterL: 10,
    rinseAidCanisterL: 2,
    cyclesPerDay: 75,
    programs: [
      { ...QUICK, defaultWashSec: 72 },
      { ...STANDARD, defaultWashSec: 102 },
      { ...INTENSIVE, defaultWashSec: 222 },
    ],
  },
  'G-200': {
    tankTempC: 58,
    rinseTempC: 65,
    tankHeatingKPerMin: 2.6,
    boilerHeatingKPerMin: 9,
    rackCoolingK: 2.6,
    waterPerCycleL: 2,
    energyPerCycleKWh: 0.15,
    tankCapacityL: 9,
    boilerPowerKW: 2.6,
    detergentCanisterL: 5,
    rinseAidCanisterL: 1,
    cyclesPerDay: 80,
    programs: [
      { ...QUICK, defaultWashSec: 72 },
      { ...STANDARD, defaultWashSec: 102 },
      { ...INTENSIVE, defaultWashSec: 162 },
    ],
  },
};
