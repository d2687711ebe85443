import type { Report } from '@pado/core/charts/report';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/ListGroup';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { CorrelationRow } from '../insights/CorrelationRow';

export function HealthCard({ report: { health } }: { report: Report }): ReactElement | null {
  const t = useT('reports');
  if (health.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionLabel>{t('health.title')}</SectionLabel>
      <Card>
        {health.map((figure) => (
          <CorrelationRow key={figure.measure} figure={figure} />
        ))}
        {health.some(({ r }) => r !== null) && (
          <Text variant="caption" tone="muted">
            {t('health.caution')}
          </Text>
        )}
      </Card>
    </Column>
  );
}
