import type { Trigger } from '@pado/core/analysis/trigger';
import type { Entry } from '@pado/core/model/entry';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/ListGroup';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { PleasureSpread } from './PleasureSpread';

interface ComparisonCardProps {
  trigger: Trigger;
  /** All that were analysed. */
  entries: Entry[];
}

export function ComparisonCard({ trigger, entries }: ComparisonCardProps): ReactElement {
  const t = useT('triggers');
  const mood = useT('mood');
  const { signed } = useFormat();
  const { meanWith, meanWithout, effect, grade } = trigger;
  const ids = new Set(trigger.entryIds);
  const pleasures = (isWith: boolean) =>
    entries.filter(({ id }) => ids.has(id) === isWith).map((entry) => entry.pleasure);
  const figures = { gap: signed(meanWith - meanWithout), effect: signed(effect) };

  return (
    <Column gap="sm">
      <SectionLabel>{t('detail.comparison')}</SectionLabel>
      <Card>
        <PleasureSpread label={t('detail.with')} values={pleasures(true)} mean={meanWith} />
        <Column gap="xs">
          <PleasureSpread
            label={t('detail.without')}
            values={pleasures(false)}
            mean={meanWithout}
          />
          <Row aria-hidden spread>
            <Text variant="micro" tone="muted">
              {mood('axis.pleasure.low')}
            </Text>
            <Text variant="micro" tone="muted">
              {mood('axis.pleasure.high')}
            </Text>
          </Row>
        </Column>
        {figures.gap !== figures.effect && (
          <Text variant="caption" tone="muted">
            {t(grade === 'strong' ? 'detail.adjustedGap' : 'detail.gap', figures)}
          </Text>
        )}
      </Card>
    </Column>
  );
}
