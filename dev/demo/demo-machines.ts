import type { MaintenanceKind } from '@dishwasher/domain/maintenance/maintenance-schemas';
import type { DemoModel, HistoryRequest, MachineUpdate } from '../control/control-schemas';

export const DEMO_HISTORY_DAYS = 90;

export interface DemoMachine {
  serial: string;
  model: DemoModel;
  nickname: string;
  history: Omit<HistoryRequest, 'dayCount'>;
  state: MachineUpdate;
  invitationState: 'accepted' | 'pending';
  maintenance: { kind: MaintenanceKind; ageDays: number; notes: string }[];
}

export const DEMO_SITE = { siteName: 'Simulated Bistro', siteAddress: '1 Example Street' };

/** It has no panel activity, so that it is idle for a new user's first start. */
export const UNCLAIMED_MACHINE = { serial: 'SIM-1004', model: 'H-500' } as const;

export const DEMO_MACHINES: DemoMachine[] = [
  {
    serial: 'SIM-1001',
    model: 'H-500',
    nickname: 'Main kitchen',
    history: { cyclesPerDay: 160, failureCount: 5, hasGap: true, pastAlarmCount: 8 },
    state: { status: 'washing', detergentPct: 64, rinseAidPct: 48 },
    invitationState: 'accepted',
    maintenance: [
      {
        kind: 'ordinary',
        ageDays: 71,
        notes: 'Descaled the boiler, replaced both dosing hoses and checked the temperature sensors.',
      },
      {
        kind: 'extraordinary',
        ageDays: 23,
        notes: 'Cleaned the blocked inlet strainer and tested the fill valve.',
      },
    ],
  },
  {
    serial: 'SIM-1002',
    model: 'U-300',
    nickname: 'Pastry corner',
    history: { isUnderloaded: true, failureCount: 2, pastAlarmCount: 3 },
    state: { detergentPct: 81, rinseAidPct: 57, alarms: [{ code: 'W21', severity: 'warning' }] },
    invitationState: 'accepted',
    maintenance: [{ kind: 'ordinary', ageDays: 44, notes: 'Descaled the tank and replaced the door seal.' }],
  },
  {
    serial: 'SIM-1003',
    model: 'G-200',
    nickname: 'Bar',
    history: { pastAlarmCount: 2 },
    state: { detergentPct: 55, rinseAidPct: 12 },
    invitationState: 'pending',
    maintenance: [],
  },
];
