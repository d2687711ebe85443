import { DAY_TONES, type CalendarPage } from '@pado/core/charts/calendar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { radius, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { EntriesLink } from '../insights/EntriesLink';
import { Takeaway } from '../insights/Takeaway';

/** A month or a year in a sentence, and how its days divide. */
export function PageSummary({ page, title }: { page: CalendarPage; title: string }): ReactElement {
  const t = useT('calendar');
  const insights = useT('insights');
  const mood = useT('mood');
  const format = useFormat();
  const styles = useStyles();
  const { range, days, count, pleasure, dayCounts, mainTone } = page;
  const tones = DAY_TONES.filter((tone) => dayCounts[tone] > 0);

  return (
    <Card>
      <Takeaway
        sentence={
          mainTone && days.length === 1
            ? insights(`level.${mainTone}`)
            : t(`mostly.${mainTone ?? 'mixed'}`)
        }
        basis={[
          t('daysLogged', { count: days.length }),
          t('average', { value: format.signed(pleasure ?? 0) }),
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
            <Text variant="caption" tone="muted">
              {t('toneDays', { tone: mood(`pleasure.${tone}`), days: dayCounts[tone] })}
            </Text>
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
