import type { Report } from '@pado/core/charts/report';
import { DAY_PARTS, dayPartAt, type DayPart } from '@pado/core/time/localTime';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { DAY_PART_ICONS } from '../../components/moodIcons';
import { Press } from '../../components/Press';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { radius, size, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import { AxisEnds } from '../insights/AxisLabel';
import { useOpenEntries } from '../insights/useOpenEntries';

function DayPartRow({ report, part }: { report: Report; part: DayPart }): ReactElement {
  const common = useT('common');
  const format = useFormat();
  const styles = useStyles();
  const openEntries = useOpenEntries();
  const name = useT('mood')(`dayPart.${part}`);
  const summary = report.statistics.dayParts[part];
  const entries = report.entries.filter(
    (entry) => dayPartAt(entry.createdAt, entry.utcOffset) === part,
  );

  return (
    <Press disabled={!summary} onPress={() => openEntries(name, entries)} style={styles.row}>
      <Row>
        <Icon of={DAY_PART_ICONS[part]} tone="muted" size={size.smallIcon} />
        <Row grow wrap style={styles.name}>
          <Text weight="medium">{name}</Text>
          <Caption>{common('checkIns', { count: entries.length })}</Caption>
        </Row>
        {summary && <Text weight="semibold">{format.signed(summary.mean)}</Text>}
      </Row>
      <View style={styles.track}>
        {summary && (
          <View
            style={[
              summary.mean < 0 ? styles.low : styles.high,
              { width: `${50 * Math.abs(summary.mean)}%` },
            ]}
          />
        )}
        <View style={styles.zero} />
      </View>
    </Press>
  );
}

export function DayPartsCard({ report }: { report: Report }): ReactElement {
  const t = useT('reports');
  const { contrast } = report;
  const during = useT('observations');
  return (
    <Section label={t('dayParts.title')}>
      <Card>
        <Text variant="subheading">
          {contrast
            ? t('dayParts.contrast', {
                brightest: during(`during.${contrast.brightest}`),
                heaviest: during(`during.${contrast.heaviest}`),
              })
            : t('dayParts.level')}
        </Text>
        <Column gap="xs">
          {DAY_PARTS.map((part) => (
            <DayPartRow key={part} report={report} part={part} />
          ))}
          <AxisEnds axis="pleasure" />
        </Column>
      </Card>
    </Section>
  );
}

const useStyles = themedStyles(({ colours }) => {
  const bar = { position: 'absolute', height: '100%' } as const;
  return {
    row: { minHeight: size.touch, justifyContent: 'center', gap: space.xs },
    name: { rowGap: 0 },
    track: {
      height: space.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colours.soft,
    },
    zero: { width: 1, height: space.md, backgroundColor: colours.muted },
    low: {
      ...bar,
      right: '50%',
      borderTopLeftRadius: radius.pill,
      borderBottomLeftRadius: radius.pill,
      backgroundColor: colours.pleasure[0],
    },
    high: {
      ...bar,
      left: '50%',
      borderTopRightRadius: radius.pill,
      borderBottomRightRadius: radius.pill,
      backgroundColor: colours.pleasure[4],
    },
  };
});
