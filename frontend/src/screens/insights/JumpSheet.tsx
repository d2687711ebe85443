import { monthPages, type CalendarPage } from '@pado/core/charts/calendar';
import type { LocalDate } from '@pado/core/time/localTime';
import { isInRange, yearOf } from '@pado/core/time/periods';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Loaded } from '../../components/Loaded';
import { Press } from '../../components/Press';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { readYearEnds } from '../../database/loggedDays';
import { useFormat, useT } from '../../i18n/useT';
import { readCalendarPage } from '../../services/charts/readCharts';
import { useToday } from '../../store/useClock';
import { useLocalQuery } from '../../store/useLocalQuery';
import { size } from '../../theme/sizes';
import { MoodTile } from './MoodTile';
import { useMoodLabel } from './useMoodLabel';

interface JumpSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  picks: 'month' | 'year';
  /** A date in the year whose months are on show. */
  browsed: LocalDate;
  onBrowse: (date: LocalDate) => void;
  /** Gets the last logged date of what was picked, or today. */
  onPick: (date: LocalDate) => void;
}

function Month({
  page,
  onPick,
}: { page: CalendarPage } & Pick<JumpSheetProps, 'onPick'>): ReactElement {
  const format = useFormat();
  const describe = useMoodLabel();
  const last = page.days.at(-1);
  return (
    <Press
      aria-label={describe(format.date(page.range.start, 'monthWithYear'), page)}
      disabled={!last}
      onPress={() => last && onPick(last.date)}
      style={styles.month}
    >
      <MoodTile label={format.date(page.range.start, 'month')} pleasure={page.pleasure} />
    </Press>
  );
}

/** Any logged month is two taps away: its year, then itself. */
export function JumpSheet({
  isOpen,
  picks,
  browsed,
  onBrowse,
  onPick,
  onClose,
}: JumpSheetProps): ReactElement {
  const t = useT('insights');
  const format = useFormat();
  const today = useToday();
  const year = yearOf(browsed);
  const query = useLocalQuery({
    key: ['loggedMonths', year],
    topics: ['entry'],
    read: async (session) => ({
      yearEnds: await session.db.read(readYearEnds),
      months: monthPages(await readCalendarPage(session, year)),
    }),
    keepsPrevious: true,
  });

  return (
    <Sheet isOpen={isOpen && !query.isPending} title={t('jump')} onClose={onClose}>
      <Loaded query={query}>
        {({ yearEnds, months }) => (
          <>
            <Row wrap role="radiogroup" aria-label={t('year.name')}>
              {yearEnds.map((date) => (
                <Chip
                  key={date}
                  exclusive
                  label={format.date(date, 'year')}
                  selected={isInRange(date, year)}
                  onPress={() => (picks === 'year' ? onPick(date) : onBrowse(date))}
                />
              ))}
            </Row>
            {picks === 'month' && (
              <Row wrap>
                {months.map((page) => (
                  <Month key={page.range.start} page={page} onPick={onPick} />
                ))}
              </Row>
            )}
          </>
        )}
      </Loaded>
      <Button compact look="soft" label={t('backToToday')} onPress={() => onPick(today)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ month: { flexGrow: 1, flexBasis: '21%', height: size.button } });
