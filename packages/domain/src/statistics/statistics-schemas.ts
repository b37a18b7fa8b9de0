import { z } from 'zod';
import { daySchema, siteTimeSchema } from '../api/field-schemas';

export const STATISTICS_PERIODS = [7, 30, 90] as const;
export type StatisticsPeriod = (typeof STATISTICS_PERIODS)[number];

export const statisticsQuerySchema = z.object({
  days: z.coerce.number<number>().pipe(z.literal(STATISTICS_PERIODS)).default(7),
});

/** The machine's absolute readings. The keys of `cyclesByProgram` are program ids. */
const totalizerSchema = z.object({
  totalCycles: z.number().nullable(),
  cyclesByProgram: z.record(z.string(), z.number()),
  waterL: z.number().nullable(),
  energyKWh: z.number().nullable(),
  hoursOn: z.number().nullable(),
  updatedAt: siteTimeSchema,
});
export type Totalizer = z.infer<typeof totalizerSchema>;

/** Always for the last 7 days. `savings` and `lightestHours` are null with too little data. */
const loadHintSchema = z.object({
  averageLoadPct: z.number(),
  targetLoadPct: z.number(),
  savings: z
    .object({ cycleCount: z.number(), waterL: z.number().nullable(), energyKWh: z.number().nullable() })
    .nullable(),
  /** Hours of the site's day; `toHour` is exclusive. */
  lightestHours: z.object({ fromHour: z.number(), toHour: z.number() }).nullable(),
});
export type LoadHint = z.infer<typeof loadHintSchema>;

export const statisticsSchema = z.object({
  days: z.number(),
  cycleCount: z.number(),
  /** One entry per day, ending with the site's current day. */
  dailyCycles: z.array(z.object({ day: daySchema, cycleCount: z.number() })),
  /** For the period, most used first. */
  programCycles: z.array(z.object({ programName: z.string(), cycleCount: z.number() })),
  averageLoadPct: z.number().nullable(),
  waterPerCycleL: z.number().nullable(),
  energyPerCycleKWh: z.number().nullable(),
  loadHint: loadHintSchema.nullable(),
  totalizer: totalizerSchema.nullable(),
});
export type Statistics = z.infer<typeof statisticsSchema>;
