import type { HealthDay } from '@pado/core/model/health';
import { lastDays } from '@pado/core/time/localTime';
import { healthUse, readHealthDays, type HealthUse } from '../../database/healthDays';
import { useToday } from '../../store/useClock';
import { useLocalQuery } from '../../store/useLocalQuery';

/** The switch and the latest days, or undefined until they have been read. */
export function useHealth(dayCount: number): { use: HealthUse; days: HealthDay[] } | undefined {
  const range = lastDays(dayCount, useToday());
  return useLocalQuery({
    key: ['latestHealth', range],
    topics: ['health'],
    read: ({ db }) =>
      db.read(async (sql) => ({
        use: await healthUse.read(sql),
        days: await readHealthDays(sql, range),
      })),
  }).data;
}
