import type { LocalDate } from '@pado/core/time/localTime';
import { isInRange, yearOf, type Period } from '@pado/core/time/periods';
import { useFormat, useT } from '../../i18n/useT';

export function usePeriodName(
  today: LocalDate,
): (period: Period) => { title: string; detail?: string } {
  const t = useT('reports');
  const format = useFormat();
  return ({ kind, range }) => {
    if (kind === 'monthly') return { title: format.date(range.start, 'monthWithYear') };
    if (range.end === today) return { title: t('lastSevenDays'), detail: format.range(range) };
    const isInOneYear = isInRange(range.start, yearOf(range.end));
    const detail = isInOneYear ? format.date(range.end, 'year') : format.range(range, 'year');
    return { title: format.range(range), detail };
  };
}
