import { plottedSituations, scatterOf } from '@pado/core/charts/scatter';
import type { Entry } from '@pado/core/model/entry';
import type { SituationKey } from '@pado/core/model/situation';
import type { DateRange } from '@pado/core/time/localTime';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useFormat, useT } from '../../i18n/useT';
import { useSituationName } from '../../store/useSituationName';
import { EntriesLink } from '../insights/EntriesLink';
import { Takeaway } from '../insights/Takeaway';
import { DotLink } from './DotLink';
import { RegionTiles } from './RegionTiles';
import { ScatterChart } from './ScatterChart';
import { SituationFilter } from './SituationFilter';

interface MoodSpaceProps {
  range: DateRange;
  entries: Entry[];
  /** The controls above the chart. */
  children: ReactNode;
}

export function MoodSpace({ range, entries, children }: MoodSpaceProps): ReactElement {
  const t = useT('space');
  const insights = useT('insights');
  const common = useT('common');
  const dates = useFormat().range(range);
  const nameOf = useSituationName();
  const [wanted, setWanted] = useState<SituationKey>();
  const [inspectedId, setInspectedId] = useState<string>();

  const situations = useMemo(() => plottedSituations(entries), [entries]);
  // A shorter period may not hold the situation that was chosen.
  const situation = situations.find((key) => key === wanted);
  const matching = useMemo(
    () => entries.filter((entry) => !situation || entry.situations.includes(situation)),
    [entries, situation],
  );
  const scatter = useMemo(() => scatterOf(matching), [matching]);
  const dot = scatter.dots.find((one) => one.entries.some(({ id }) => id === inspectedId));
  const count = scatter.whole.entries.length;

  return (
    <>
      <Card>
        {children}
        <Takeaway
          sentence={t(`shape.${scatter.shape}`)}
          basis={[dates, common('checkIns', { count })]}
        />
        <SituationFilter situations={situations} chosen={situation} onChoose={setWanted} />
        <ScatterChart
          scatter={scatter}
          inspected={dot}
          onInspect={(next) => setInspectedId(next?.entries[0]?.id)}
        />
        {dot ? (
          <DotLink dot={dot} />
        ) : (
          <EntriesLink
            label={insights('seeEntries', { count })}
            detail={scatter.dots.length > 1 ? `${t('hint')} ${t('averageKey')}` : t('hint')}
            title={situation ? nameOf(situation) : dates}
            of={scatter.whole.entries.map(({ id }) => id)}
          />
        )}
      </Card>
      <RegionTiles scatter={scatter} />
      {matching.length > count && (
        <Notice text={t('leftOut', { count: matching.length - count })} />
      )}
    </>
  );
}
