import type { Report } from '@pado/core/charts/report';
import type { SituationMood } from '@pado/core/statistics/periodStatistics';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { situationIcon } from '../../components/moodIcons';
import { useFormat, useT } from '../../i18n/useT';
import { useSituationName } from '../../store/useSituationName';
import { useTheme } from '../../theme/Theme';
import { useOpenEntries } from '../insights/useOpenEntries';

/** The commonest label, and the situations at either end. Each opens its entries. */
export function Highlights({
  report: { entries, statistics },
}: {
  report: Report;
}): ReactElement | null {
  const t = useT('reports');
  const common = useT('common');
  const mood = useT('mood');
  const format = useFormat();
  const { isNarrow } = useTheme();
  const nameOf = useSituationName();
  const openEntries = useOpenEntries();
  const { topLabel, bestSituation: best, worstSituation: worst } = statistics;
  if (!topLabel && !best) return null;

  const situationRow = (
    rank: 'best' | 'leastHeavy' | 'worst' | 'leastBright' | 'commonest',
    { key, mean, count }: SituationMood,
  ) => (
    <ListRow
      icon={situationIcon(key)}
      label={nameOf(key)}
      value={format.signed(mean)}
      detail={`${t(`situation.${rank}`)} · ${common('checkIns', { count })}`}
      onPress={() =>
        openEntries(
          nameOf(key),
          entries.filter(({ situations }) => situations.includes(key)),
        )
      }
    />
  );

  return (
    <ListGroup label={t('highlights')}>
      {topLabel && (
        <ListRow
          icon={Repeat}
          isDetailLong={isNarrow}
          label={mood(`feeling.${topLabel.label}`)}
          detail={`${t('topLabel')} · ${common('checkIns', { count: topLabel.count })}`}
          onPress={() =>
            openEntries(
              mood(`feeling.${topLabel.label}`),
              entries.filter(({ label }) => label === topLabel.label),
            )
          }
        />
      )}
      {/* With one situation, or all of them level, none is the brightest. */}
      {best && best === worst && situationRow('commonest', best)}
      {best && best !== worst && situationRow(best.mean < 0 ? 'leastHeavy' : 'best', best)}
      {worst && worst !== best && situationRow(worst.mean > 0 ? 'leastBright' : 'worst', worst)}
    </ListGroup>
  );
}
