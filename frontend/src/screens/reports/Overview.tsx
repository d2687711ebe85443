import type { Report } from '@pado/core/charts/report';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { WaveGlyph } from '../../components/wave/WaveGlyph';
import { useT } from '../../i18n/useT';
import { space } from '../../theme/sizes';
import { useTheme } from '../../theme/Theme';
import { EntriesLink } from '../insights/EntriesLink';
import { Takeaway } from '../insights/Takeaway';
import { useChangeSentence } from '../insights/useChangeSentence';

const WAVE_SIZE = 64;

/** The period's mean mood as a wave, beside what can be said of it. */
export function Overview({
  report,
  title,
}: {
  report: Report;
  title: string;
}): ReactElement | null {
  const t = useT('reports');
  const insights = useT('insights');
  const common = useT('common');
  const { isTextLarge } = useTheme();
  const { count, days, pleasure, arousal, dominance } = report.statistics;
  const mood = {
    pleasure: pleasure?.mean ?? 0,
    arousal: arousal?.mean ?? null,
    dominance: dominance?.mean ?? null,
  };
  const sentence = useChangeSentence(
    mood.pleasure,
    report.changes.pleasure,
    t(`before.${report.kind}`),
  );
  if (count === 0) return null;

  const basis = t('basis', {
    checkIns: common('checkIns', { count }),
    days: common('days', { count: days.length }),
  });
  return (
    <>
      <Row gap="lg" style={styles.summary}>
        {!isTextLarge && <WaveGlyph mood={mood} size={WAVE_SIZE} />}
        <Column grow>
          <Takeaway sentence={sentence} basis={[basis]} />
        </Column>
      </Row>
      <EntriesLink label={insights('seeEntries', { count })} title={title} of={report.range} />
    </>
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: space.sm, paddingBottom: space.xs } });
