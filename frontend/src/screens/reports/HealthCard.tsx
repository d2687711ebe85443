import { WIDENED_DAYS, type Report } from '@pado/core/charts/report';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Caption } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { CorrelationRow } from '../insights/CorrelationRow';

export function HealthCard({ report: { health } }: { report: Report }): ReactElement | null {
  const t = useT('reports');
  if (health.length === 0) return null;
  return (
    <Section label={t('health.title')}>
      <Card>
        {health.map((figure) => (
          <CorrelationRow key={figure.measure} figure={figure} />
        ))}
        {health.some(({ isWidened }) => isWidened) && (
          <Caption>{t('health.widened', { days: WIDENED_DAYS })}</Caption>
        )}
        {health.some(({ r }) => r !== null) && <Caption>{t('health.caution')}</Caption>}
      </Card>
    </Section>
  );
}
