import { daysByDate, type CalendarPage } from '@pado/core/charts/calendar';
import { WEEKDAYS, type LocalDate } from '@pado/core/time/localTime';
import { monthSlots } from '@pado/core/time/periods';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Press } from '../../components/Press';
import { Caption } from '../../components/Text';
import { useFormat } from '../../i18n/useT';
import { radius, size, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { AxisLabel } from '../insights/AxisLabel';
import type { Inspection } from '../insights/Inspectable';
import { MoodTile } from '../insights/MoodTile';
import { useMoodLabel } from '../insights/useMoodLabel';

/** A shade under a seventh, so that rounding never pushes Saturday onto the next row. */
const COLUMN = '14.28%';
const RING = 2;

interface MonthGridProps extends Inspection<LocalDate> {
  page: CalendarPage;
  today: LocalDate;
}

export function MonthGrid({ page, today, inspected, onInspect }: MonthGridProps): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  const describe = useMoodLabel();
  const days = daysByDate(page);

  function cell(date: LocalDate): ReactElement {
    const day = days.get(date);
    const isOpen = date === inspected;
    const label = `${Number(date.slice(-2))}`;
    if (!day && date > today) {
      return (
        <View key={date} aria-hidden style={[styles.cell, styles.future]}>
          <Caption maxScale="picture">{label}</Caption>
        </View>
      );
    }
    return (
      <Press
        key={date}
        aria-label={describe(format.date(date, 'long'), day)}
        aria-expanded={isOpen}
        haptic="tick"
        onPress={() => onInspect(isOpen ? undefined : date)}
        style={styles.cell}
      >
        <MoodTile label={label} pleasure={day?.pleasure ?? null} isToday={date === today} />
        {isOpen && <View style={styles.ring} />}
      </Press>
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.rows}>
        {WEEKDAYS.map((weekday) => (
          <AxisLabel key={weekday} style={styles.weekday}>
            {format.weekday(weekday, 'short')}
          </AxisLabel>
        ))}
      </View>
      <View style={styles.rows}>
        {monthSlots(page.range.start).map((date, slot) =>
          date ? cell(date) : <View key={slot} style={styles.cell} />,
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  // It spreads into the card's padding when a day would otherwise be too narrow for a thumb.
  grid: {
    width: '100%',
    minWidth: WEEKDAYS.length * size.touch + 1,
    alignSelf: 'center',
    gap: space.xs,
  },
  rows: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: COLUMN, textAlign: 'center' },
  cell: { width: COLUMN, height: size.touch + RING, padding: RING },
  future: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    inset: -1,
    borderRadius: radius.control + RING + 1,
    borderWidth: RING,
    borderColor: colours.ink,
  },
}));
