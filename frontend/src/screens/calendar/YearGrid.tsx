import { daysByDate, monthPages, type CalendarPage } from '@pado/core/charts/calendar';
import type { DateRange, LocalDate } from '@pado/core/time/localTime';
import { monthSlots } from '@pado/core/time/periods';
import { Circle, Group, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '../../components/Drawing';
import { Press } from '../../components/Press';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useMeasured } from '../../components/useMeasured';
import { useFormat } from '../../i18n/useT';
import type { Colours } from '../../theme/colours';
import { pleasureColour } from '../../theme/pleasureColour';
import { space } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';
import { AxisLabel } from '../insights/AxisLabel';
import { useMoodLabel } from '../insights/useMoodLabel';

const [COLUMNS, ROWS, MOST_WEEKS] = [3, 4, 6];
const GAP = space.lg;
const NAME_HEIGHT = 28;

interface MonthPixelsProps {
  month: CalendarPage;
  /** From one day to the next. */
  pitch: number;
  colours: Colours;
}

/** A square for each logged day, and a speck for each of the others. */
function MonthPixels({ month, pitch, colours }: MonthPixelsProps): (ReactElement | null)[] {
  const days = daysByDate(month);
  const side = pitch - 2;
  return monthSlots(month.range.start).map((date, slot) => {
    if (!date) return null;
    const [x, y] = [(slot % 7) * pitch + 1, Math.floor(slot / 7) * pitch];
    const day = days.get(date);
    if (!day)
      return (
        <Circle key={date} cx={x + side / 2} cy={y + side / 2} r={1.75} color={colours.hairline} />
      );
    const colour = pleasureColour(day.pleasure, colours.pleasure);
    return (
      <RoundedRect
        key={date}
        x={x}
        y={y}
        width={side}
        height={side}
        r={side / 3.5}
        color={colour}
      />
    );
  });
}

interface YearGridProps {
  page: CalendarPage;
  bounds: DateRange;
  onOpen: (month: LocalDate) => void;
}

/** Twelve small months on one canvas, each under a button that opens it. */
export function YearGrid({ page, bounds, onOpen }: YearGridProps): ReactElement {
  const format = useFormat();
  const describe = useMoodLabel();
  const { colours } = useTheme();
  const [{ width: fullWidth }, measure] = useMeasured();
  const width = Math.max(0, (fullWidth + GAP) / COLUMNS - GAP);
  const height = NAME_HEIGHT + (MOST_WEEKS * width) / 7;
  const months = monthPages(page).map((month, index) => ({
    month,
    first: month.range.start,
    left: (index % COLUMNS) * (width + GAP),
    top: Math.floor(index / COLUMNS) * height,
  }));

  return (
    <View onLayout={measure}>
      <Drawing width={fullWidth} height={ROWS * height}>
        {months.map(({ month, first, left, top }) => (
          <Group key={first} transform={[{ translate: [left, top + NAME_HEIGHT] }]}>
            <MonthPixels month={month} pitch={width / 7} colours={colours} />
          </Group>
        ))}
      </Drawing>
      {width > 0 &&
        months.map(({ month, first, left, top }) => (
          <Press
            key={first}
            aria-label={describe(format.date(first, 'monthWithYear'), month)}
            disabled={first > bounds.end || month.range.end < bounds.start}
            onPress={() => onOpen(first)}
            style={[styles.month, { left, top, width, height }]}
          >
            <Row spread style={styles.name}>
              <Text variant="caption" weight="semibold" maxScale="picture">
                {format.date(first, 'month')}
              </Text>
              {month.pleasure !== null && <AxisLabel>{format.signed(month.pleasure)}</AxisLabel>}
            </Row>
          </Press>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  month: { position: 'absolute' },
  name: { height: NAME_HEIGHT, gap: 0, paddingTop: space.xs, paddingHorizontal: 1 },
});
