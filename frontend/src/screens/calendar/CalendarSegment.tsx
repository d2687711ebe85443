import { addDays, type LocalDate } from '@pado/core/time/localTime';
import { isInRange, monthOf, yearOf } from '@pado/core/time/periods';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { PleasureLegend } from '../../components/PleasureLegend';
import { Segments } from '../../components/Segments';
import { useFormat, useT } from '../../i18n/useT';
import { readCalendarPage } from '../../services/charts/readCharts';
import { useLocalQuery } from '../../store/useLocalQuery';
import { themedStyles } from '../../theme/themedStyles';
import { EmptyPeriod } from '../insights/EmptyPeriod';
import { PeriodStepper } from '../insights/PeriodStepper';
import type { SegmentProps } from '../insights/SegmentProps';
import { DayCard } from './DayCard';
import { MonthGrid } from './MonthGrid';
import { PageSummary } from './PageSummary';
import { YearGrid } from './YearGrid';

const UNITS = ['month', 'year'] as const;
/** After a longer silence the calendar opens where the history ends, not on a blank month. */
const LAPSE_DAYS = 31;

export function CalendarSegment({
  today,
  history,
  calendarDate,
  onReveal,
}: SegmentProps): ReactElement {
  const t = useT('insights');
  const format = useFormat();
  const styles = useStyles();
  const hasLapsed = history.end < addDays(today, -LAPSE_DAYS);
  const [chosenUnit, setUnit] = useState<(typeof UNITS)[number]>('month');
  const [date = today, setDate] = useState(calendarDate ?? (hasLapsed ? history.end : undefined));
  const [openDay, setOpenDay] = useState(calendarDate);
  // After a flight west, the last entry can be dated tomorrow.
  const bounds = { start: history.start, end: history.end > today ? history.end : today };
  const range = chosenUnit === 'month' ? monthOf(date) : yearOf(date);
  const query = useLocalQuery({
    key: ['calendar', range],
    topics: ['entry'],
    read: async (session) => ({ unit: chosenUnit, page: await readCalendarPage(session, range) }),
    keepsPrevious: true,
  });

  function openMonth(first: LocalDate): void {
    setDate(first);
    setUnit('month');
  }

  return (
    <Loaded query={query}>
      {({ unit, page }) => {
        const title = format.date(page.range.start, unit === 'month' ? 'monthWithYear' : 'year');
        return (
          <>
            <Card style={styles.page}>
              <Segments
                label={t('period')}
                options={UNITS.map((value) => ({ value, label: t(`${value}.name`) }))}
                value={chosenUnit}
                onChange={setUnit}
              />
              <PeriodStepper
                unit={unit}
                range={page.range}
                bounds={bounds}
                title={title}
                onGo={setDate}
              />
              {unit === 'month' ? (
                <MonthGrid page={page} today={today} inspected={openDay} onInspect={setOpenDay} />
              ) : (
                <YearGrid page={page} bounds={bounds} onOpen={openMonth} />
              )}
              <PleasureLegend />
            </Card>
            {unit === 'month' && openDay !== undefined && isInRange(openDay, page.range) && (
              <DayCard date={openDay} onReveal={onReveal} />
            )}
            {page.count > 0 ? (
              <PageSummary page={page} title={title} />
            ) : (
              <EmptyPeriod unit={unit} range={page.range} onGo={setDate} />
            )}
          </>
        );
      }}
    </Loaded>
  );
}

// On the narrowest phones, seven thumb-sized days take the screen's whole width.
const useStyles = themedStyles(({ gutter, isNarrow }) => ({
  page: isNarrow
    ? { marginHorizontal: -gutter, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 }
    : {},
}));
