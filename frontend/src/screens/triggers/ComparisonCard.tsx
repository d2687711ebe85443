import type { Trigger } from '@pado/core/analysis/trigger';
import type { Entry } from '@pado/core/model/entry';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { AxisEnds } from '../insights/AxisLabel';
import { PleasureSpread } from './PleasureSpread';

interface ComparisonCardProps {
  trigger: Trigger;
  /** All that were analysed. */
  entries: Entry[];
}

export function ComparisonCard({ trigger, entries }: ComparisonCardProps): ReactElement {
  const t = useT('triggers');
  const { signed } = useFormat();
  const { meanWith, meanWithout, effect, grade } = trigger;
  const ids = new Set(trigger.entryIds);
  const pleasures = (isWith: boolean) =>
    entries.filter(({ id }) => ids.has(id) === isWith).map((entry) => entry.pleasure);
  const figures = { gap: signed(meanWith - meanWithout), effect: signed(effect) };

  return (
    <Section label={t('detail.comparison')}>
      <Card>
        <PleasureSpread label={t('detail.with')} values={pleasures(true)} mean={meanWith} />
        <Column gap="xs">
          <PleasureSpread
            label={t('detail.without')}
            values={pleasures(false)}
            mean={meanWithout}
          />
          <AxisEnds axis="pleasure" />
        </Column>
        {figures.gap !== figures.effect && (
          <Caption>{t(grade === 'strong' ? 'detail.adjustedGap' : 'detail.gap', figures)}</Caption>
        )}
      </Card>
    </Section>
  );
}
