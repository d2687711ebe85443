import type { TriggerGrade } from '@pado/core/analysis/trigger';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/ListGroup';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';

export function CertaintyCard({ grade }: { grade: TriggerGrade }): ReactElement {
  const t = useT('triggers');
  return (
    <Column gap="sm">
      <SectionLabel>{t('detail.certainty')}</SectionLabel>
      <Card>
        <Text>{t(`meaning.${grade}`)}</Text>
        <Text variant="caption" tone="muted">
          {t('caution')}
        </Text>
      </Card>
    </Column>
  );
}
