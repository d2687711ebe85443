import type { Trigger } from '@pado/core/analysis/trigger';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/ListGroup';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { GradeBadge } from './GradeBadge';
import { useTriggerWords } from './useTriggerWords';

export function CertaintyCard({ trigger }: { trigger: Trigger }): ReactElement {
  const t = useT('triggers');
  const words = useTriggerWords();
  return (
    <Column gap="sm">
      <SectionLabel>{t('detail.certainty')}</SectionLabel>
      <Card>
        <Row spread wrap>
          <GradeBadge grade={trigger.grade} />
          <Text variant="caption" tone="muted">
            {words.counts(trigger)}
          </Text>
        </Row>
        <Text>{t(`meaning.${trigger.grade}`)}</Text>
        <Text variant="caption" tone="muted">
          {t('caution')}
        </Text>
      </Card>
    </Column>
  );
}
