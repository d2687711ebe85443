import type { TriggerGrade } from '@pado/core/analysis/trigger';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Caption, Text } from '../../components/Text';
import { useT } from '../../i18n/useT';

export function CertaintyCard({ grade }: { grade: TriggerGrade }): ReactElement {
  const t = useT('triggers');
  return (
    <Section label={t('detail.certainty')}>
      <Card>
        <Text>{t(`meaning.${grade}`)}</Text>
        <Caption>{t('caution')}</Caption>
      </Card>
    </Section>
  );
}
