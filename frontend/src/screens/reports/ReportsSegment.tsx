import type { LocalDate } from '@pado/core/time/localTime';
import { periodAt, type Period } from '@pado/core/time/periods';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Segments } from '../../components/Segments';
import { useT } from '../../i18n/useT';
import { readReport } from '../../services/charts/readCharts';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useTier } from '../../store/useSession';
import { AiReportCard } from '../coach/AiReportCard';
import { EmptyPeriod } from '../insights/EmptyPeriod';
import { PeriodStepper } from '../insights/PeriodStepper';
import type { SegmentProps } from '../insights/SegmentProps';
import { AxesCard } from './AxesCard';
import { DayPartsCard } from './DayPartsCard';
import { HealthCard } from './HealthCard';
import { Highlights } from './Highlights';
import { Overview } from './Overview';
import { usePeriodName } from './usePeriodName';

const KINDS = ['weekly', 'monthly'] as const;
const UNITS = { weekly: 'week', monthly: 'month' } as const;

export function ReportsSegment({ today, history }: SegmentProps): ReactElement {
  const t = useT('insights');
  const nameOf = usePeriodName(today);
  // The written report leads, but a pitch for it waits until after the figures.
  const wordsLead = useTier() === 'premium';
  const [kind, setKind] = useState<Period['kind']>('weekly');
  const [date = today, setDate] = useState<LocalDate>();
  const period = periodAt(kind, date, today);
  const query = useLocalQuery({
    key: ['report', period],
    topics: ['entry', 'health'],
    read: (session) => readReport(session, period),
    keepsPrevious: true,
  });

  return (
    <Loaded query={query}>
      {(report) => {
        const name = nameOf(report);
        const place = { unit: UNITS[report.kind], range: report.range, onGo: setDate };
        return (
          <>
            <Card>
              <Segments
                label={t('period')}
                options={KINDS.map((value) => ({ value, label: t(`${UNITS[value]}.name`) }))}
                value={kind}
                onChange={setKind}
              />
              <PeriodStepper {...place} {...name} bounds={{ start: history.start, end: today }} />
              <Overview report={report} title={name.title} />
            </Card>
            {report.entries.length === 0 ? (
              <EmptyPeriod {...place} />
            ) : (
              <>
                {wordsLead && <AiReportCard report={report} />}
                <AxesCard report={report} />
                <Highlights report={report} />
                <DayPartsCard report={report} />
                <HealthCard report={report} />
                {!wordsLead && <AiReportCard report={report} />}
              </>
            )}
          </>
        );
      }}
    </Loaded>
  );
}
