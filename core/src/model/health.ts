import { z } from 'zod';
import { localDateSchema } from '../time/localTime';

/** Missing data is null, never 0. */
export const healthDaySchema = z.object({
  date: localDateSchema,
  steps: z.int().min(0).max(1_000_000).nullable(),
  sleepHours: z.number().min(0).max(24).nullable(),
});
export type HealthDay = z.infer<typeof healthDaySchema>;

/** One phone's reading of a day, with the id `<date>:<install id>`. */
export const healthReadingSchema = healthDaySchema.extend({ id: z.string().max(64) });
export type HealthReading = z.infer<typeof healthReadingSchema>;
