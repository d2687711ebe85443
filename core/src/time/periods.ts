import { addDays, lastDays, type DateRange } from './localTime';

/** Any seven days, or a calendar month. */
export interface Period {
  kind: 'weekly' | 'monthly';
  range: DateRange;
}

export function rangeBefore({ kind, range }: Period): DateRange {
  const end = addDays(range.start, -1);
  return kind === 'weekly' ? lastDays(7, end) : { start: `${end.slice(0, 7)}-01`, end };
}
