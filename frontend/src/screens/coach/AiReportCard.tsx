import type { Report } from '@pado/core/charts/report';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Heading } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { useTier } from '../../store/useSession';
import { ReportWording } from './ReportWording';

export function AiReportCard({ report }: { report: Report }): ReactElement {
  const { kind, range } = report;
  const t = useT('coach');
  const isPremium = useTier() === 'premium';
  return (
    <Card>
      <Row spread wrap>
        <Heading>{t(`report.title.${kind}`)}</Heading>
        {!isPremium && <Badge tone="primary" label={t('report.premium')} />}
      </Row>
      <ReportWording key={kind + range.start} report={report} />
    </Card>
  );
}
