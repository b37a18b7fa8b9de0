import { z } from 'zod';
import { alarmSeveritySchema } from '../alarms/alarm-schemas';
import { createTextSchema, createUniquenessCheck, idSchema } from '../api/field-schemas';
import { type CommandAction, commandResultSchema } from '../commands/command-schemas';
import { machineStatusSchema } from '../machines/machine-schemas';
import { parameterSchema } from '../parameters/parameter-schemas';
import {
  createReadingSchema,
  machineTimeSchema,
  percentReadingSchema,
  temperatureReadingSchema,
} from './reading-schemas';

const SECONDS_PER_DAY = 86_400;

const codeSchema = createTextSchema(40).min(1);
const counterReadingSchema = createReadingSchema(0, 1e12);

function omitUnknownCounts(counts: Record<string, number | null>): Record<string, number> {
  const knownCounts: Record<string, number> = {};
  for (const programId in counts) {
    const count = counts[programId];
    if (typeof count === 'number') knownCounts[programId] = count;
  }
  return knownCounts;
}

const totalizerReadingSchema = z.object({
  totalCycles: counterReadingSchema,
  cyclesByProgram: z
    .record(codeSchema, counterReadingSchema)
    .refine((counts) => Object.keys(counts).length <= 100, 'expected at most 100 programs')
    .nullish()
    .transform((counts) => omitUnknownCounts(counts ?? {})),
  waterL: counterReadingSchema,
  energyKWh: counterReadingSchema,
  hoursOn: counterReadingSchema,
});
export type TotalizerReading = z.output<typeof totalizerReadingSchema>;

export const telemetryMessageSchema = z.object({
  serial: z.string().max(100),
  ts: machineTimeSchema,
  status: z
    .string()
    .transform((status) => machineStatusSchema.options.find((option) => option === status) ?? 'unknown'),
  tankTempC: temperatureReadingSchema,
  rinseTempC: temperatureReadingSchema,
  detergentPct: percentReadingSchema,
  rinseAidPct: percentReadingSchema,
  alarms: z.array(z.object({ code: codeSchema, severity: alarmSeveritySchema })).max(50),
  // Firmware with fixed-size strings reports no program as an empty one.
  programId: createTextSchema(40)
    .nullish()
    .transform((programId) => programId || null),
  phaseEndsAt: machineTimeSchema.nullish(),
  cycleEndsAt: machineTimeSchema.nullish(),
  doorClosed: z.boolean().nullish(),
  remoteStartEnabled: z.boolean().nullish(),
  totalizer: totalizerReadingSchema.nullish(),
});
export type TelemetryMessage = z.output<typeof telemetryMessageSchema>;

const programReadingSchema = z.object({
  id: codeSchema,
  name: createTextSchema(60).min(1),
  durationSec: z.number().min(0).max(SECONDS_PER_DAY),
  washTempC: temperatureReadingSchema,
  rinseTempC: temperatureReadingSchema,
  haccpExempt: z.boolean().nullish().transform(Boolean),
});

export const configurationMessageSchema = z.object({
  firmwareVersion: createTextSchema(40).min(1),
  programs: z.array(programReadingSchema).max(100).check(createUniquenessCheck('id')),
  parameters: z
    .array(
      parameterSchema.refine(({ min, max }) => min <= max, { path: ['max'], error: 'must not be below min' }),
    )
    .max(1000)
    .check(createUniquenessCheck('code')),
});
export type ConfigurationMessage = z.output<typeof configurationMessageSchema>;

// Minimums keep an implausible value, because judgeCycle distinguishes it from a missing one.
const minimumSchema = z.number().nullable().default(null);

export const cycleMessageSchema = z.object({
  cycleNumber: z
    .int()
    .min(0)
    .max(2 ** 32 - 1),
  programId: codeSchema,
  startedAt: machineTimeSchema,
  endedAt: machineTimeSchema,
  minWashTempC: minimumSchema,
  minRinseTempC: minimumSchema,
  loadFillPct: percentReadingSchema,
  tempSamples: z
    .array(
      z.object({
        t: z.number().min(0).max(SECONDS_PER_DAY),
        wash: temperatureReadingSchema,
        rinse: temperatureReadingSchema,
      }),
    )
    .max(5000),
  aborted: z.boolean().nullish().transform(Boolean),
  rinseStartSec: createReadingSchema(0, SECONDS_PER_DAY),
  waterL: createReadingSchema(0, 10_000),
  energyKWh: createReadingSchema(0, 1000),
});
export type CycleMessage = z.output<typeof cycleMessageSchema>;

export const commandResultMessageSchema = z.object({
  commandId: idSchema,
  state: commandResultSchema,
  reason: createTextSchema(500).nullish(),
});
export type CommandResultMessage = z.output<typeof commandResultMessageSchema>;

export type CommandMessage = CommandAction & { commandId: string; expiresAt: string; expiresInSec: number };

export interface ErrorMessage {
  topic: string;
  code: 'invalidJson' | 'invalidMessage' | 'messageTooLarge' | 'unknownTopic';
  message: string;
}
