import { z } from 'zod';
import {
  action,
  count,
  dayPart,
  direction,
  feeling,
  figure,
  grade,
  measure,
  situation,
  subject,
  weekday,
} from './facts';

const kind = <Kind extends string, Shape extends z.ZodRawShape>(name: Kind, shape: Shape) =>
  z.strictObject({ kind: z.literal(name), ...shape });

/** One specific thing seen in the user's data. The AI or the app puts it into words. */
export const observationSchema = z.discriminatedUnion('kind', [
  kind('pattern', {
    subject,
    direction,
    grade: grade.exclude(['overlaps']),
    times: count,
    checkIns: count,
  }),
  kind('helpfulAction', { action, times: count }),
  kind('healthLink', { measure, direction, days: count }),
  kind('weekShift', { direction, pleasure: figure, earlierPleasure: figure }),
  kind('yesterday', { direction, pleasure: figure, earlierPleasure: figure }),
  kind('energyRhythm', { liveliest: dayPart, stillest: dayPart }),
  kind('commonFeeling', { feeling, times: count, checkIns: count }),
  kind('brightestMoment', { weekday, dayPart, situation: situation.nullable() }),
  kind('recentMoment', { weekday, dayPart, feeling: feeling.nullable(), pleasure: figure }),
  kind('progress', { checkIns: count, days: count }),
]);
export type Observation = z.infer<typeof observationSchema>;

/** An observation with what only the phone needs to know about it. */
export const findingSchema = z.object({
  /** What it is about. Two days running never share a topic. */
  topic: z.string(),
  observation: observationSchema,
  /** The user's own situation that the observation calls "other". */
  ownSituationId: z.uuid().optional(),
});
export type Finding = z.infer<typeof findingSchema>;
