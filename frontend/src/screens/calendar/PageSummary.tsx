import type { CalendarPage } from '@pado/core/charts/calendar';
import { toneOf, TONES } from '@pado/core/mood/feelings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { radius, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { EntriesLink } from '../insights/EntriesLink';
import { Takeaway } from '../insights/Takeaway';

const MIN_DAYS_FOR_MOSTLY = 5;

/** A month or a year in a sentence, and how its days divide. */
export function PageSummary({ page, title }: { page: CalendarPage; title: string }): ReactElement {
  const t = useT('calendar');
  const insights = useT('insights');
  const mood = useT('mood');
  const format = useFormat();
  const styles = useStyles();
  const { range, days, count, dayCounts, mainTone } = page;
  const pleasure = page.pleasure ?? 0;
  const tones = TONES.filter((tone) => dayCounts[tone] > 0);

  return (
    <Card>
      <Takeaway
        sentence={
          days.length < MIN_DAYS_FOR_MOSTLY
            ? insights(`level.${toneOf({ pleasure })}`)
            : t(`mostly.${mainTone ?? 'mixed'}`)
        }
        basis={[
          t('daysLogged', { count: days.length }),
          t('average', { value: format.signed(pleasure) }),
        ]}
      />
      <View style={styles.bar}>
        {tones.map((tone) => (
          <View key={tone} style={[styles[tone], { flex: dayCounts[tone] }]} />
        ))}
      </View>
      <Row wrap gap="md" style={styles.legend}>
        {tones.map((tone) => (
          <Row key={tone} gap="xs">
            <View style={[styles.swatch, styles[tone]]} />
            <Caption>
              {t('toneDays', { tone: mood(`pleasure.${tone}`), days: dayCounts[tone] })}
            </Caption>
          </Row>
        ))}
      </Row>
      <EntriesLink label={insights('seeEntries', { count })} title={title} of={range} />
    </Card>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: {
    height: space.md,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  legend: { rowGap: 0 },
  swatch: { width: space.sm, height: space.sm, borderRadius: radius.pill },
  low: { backgroundColor: colours.pleasure[1] },
  neutral: { backgroundColor: colours.pleasure[2] },
  high: { backgroundColor: colours.pleasure[3] },
}));
