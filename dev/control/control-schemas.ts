import { z } from 'zod';

/** H-500 is a hood machine, U-300 an undercounter machine and G-200 a glasswasher. */
export const DEMO_MODELS = ['H-500', 'U-300', 'G-200'] as const;
export type DemoModel = (typeof DEMO_MODELS)[number];

const percentSchema = z.number().min(0).max(100);

const machineFaultsSchema = z.strictObject({
  /** Raises the critical alarm E12 and aborts a running cycle. */
  criticalAlarm: z.boolean(),
  /** Blocks starts and aborts a running cycle. */
  doorOpen: z.boolean(),
  /** Keeps the boiler below its set point, so that cycles fail HACCP. */
  coldRinse: z.boolean(),
  /** Rejects every command with `rejectReason`. */
  rejectCommands: z.boolean(),
  /** Drops every command without a result, so that it expires. */
  ignoreCommands: z.boolean(),
  /** Closes the MQTT connection. The machine keeps running and buffers its cycle records. */
  disconnected: z.boolean(),
});
export type MachineFaults = z.infer<typeof machineFaultsSchema>;

export const machineUpdateSchema = z
  .strictObject({
    faults: machineFaultsSchema.partial(),
    /** A cycle phase puts the machine into that phase of the Standard program. */
    status: z.enum(['idle', 'standby', 'heating', 'washing', 'draining', 'rinsing', 'alarm']),
    /** Stops phase and temperature progress. Telemetry and commands continue. */
    isPaused: z.boolean(),
    detergentPct: percentSchema,
    rinseAidPct: percentSchema,
    remoteStartEnabled: z.boolean(),
    firmwareVersion: z.string().min(1),
    /** Replaces the injected alarms. The codes are listed in `dev/demo/models`. */
    alarms: z.array(z.object({ code: z.string(), severity: z.enum(['info', 'warning', 'critical']) })),
    /** Values by parameter code, as if entered at the panel. */
    parameterValues: z.record(z.string(), z.number()),
    rejectReason: z.string(),
    /** While true, commands are queued unanswered. Setting it to false executes them. */
    holdCommands: z.boolean(),
  })
  .partial();
export type MachineUpdate = z.infer<typeof machineUpdateSchema>;

export const createMachineSchema = z.strictObject({
  /** Defaults to a random serial. */
  serial: z.string().optional(),
  model: z.enum(DEMO_MODELS).default('H-500'),
  /** With false, the machine is provisioned and has never reported. */
  connect: z.boolean().default(true),
  state: machineUpdateSchema.default({}),
});
export type CreateMachineRequest = z.input<typeof createMachineSchema>;

export const panelStartSchema = z.strictObject({
  programId: z.string().default('standard'),
  loadFillPct: percentSchema.default(80),
});
export type PanelStartRequest = z.input<typeof panelStartSchema>;

export const durationSchema = z.strictObject({ seconds: z.number().int().positive() });

/** Every omitted field takes the value of a passing Standard cycle that starts now. */
export const cycleOverridesSchema = z
  .strictObject({
    programId: z.string(),
    /** A start before the pairing is visible only after `backdateOwnership`. */
    startedAt: z.iso.datetime({ offset: true }),
    minWashTempC: z.number().nullable(),
    minRinseTempC: z.number().nullable(),
    loadFillPct: percentSchema.nullable(),
    aborted: z.boolean(),
    /** Cycle numbers skipped before this record. */
    missingCycleCount: z.number().int().nonnegative(),
  })
  .partial();
export type CycleOverrides = z.infer<typeof cycleOverridesSchema>;

export const historySchema = z.strictObject({
  dayCount: z.number().int().min(1).max(730),
  /** Defaults to the typical count of the machine's model. */
  cyclesPerDay: z.number().int().positive().optional(),
  /** Keeps the average load fill below 60%. */
  isUnderloaded: z.boolean().default(false),
  /** Gives the last 3 hours the rack count of a meal peak, at any hour of the day. */
  endsInPeak: z.boolean().default(false),
  /** Cycles with a cold rinse. The newest is among the last few cycles. */
  failureCount: z.number().int().nonnegative().default(0),
  /** Omits 7 consecutive cycle records shortly before the end of the history. */
  hasGap: z.boolean().default(false),
  pastAlarmCount: z.number().int().nonnegative().default(0),
});
export type HistoryRequest = z.input<typeof historySchema>;
export type HistoryOptions = z.output<typeof historySchema>;

export const documentSchema = z.strictObject({
  model: z.enum(DEMO_MODELS).default('H-500'),
  kind: z.enum(['manual', 'parameterList', 'firmware']),
  version: z.string().min(1),
  /** Defaults to the demo document's title. */
  title: z.string().optional(),
});
export type DocumentRequest = z.input<typeof documentSchema>;

export const outagesSchema = z.strictObject({ mailer: z.boolean(), notifier: z.boolean() }).partial();
export type Outages = z.infer<typeof outagesSchema>;
