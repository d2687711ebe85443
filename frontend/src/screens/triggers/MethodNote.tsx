import { TRIGGER_GRADES, TRIGGER_WINDOW_DAYS } from '@pado/core/analysis/trigger';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { GradeBadge } from './GradeBadge';

/** What the triggers were found in, and a sheet that explains the grades. */
export function MethodNote({ entryCount }: { entryCount: number }): ReactElement {
  const t = useT('triggers');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column>
      <Caption centred>{t('basis', { n: entryCount, days: TRIGGER_WINDOW_DAYS })}</Caption>
      <Button compact look="plain" label={t('method.title')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('method.title')} onClose={() => setIsOpen(false)}>
        <Text>{t('method.body')}</Text>
        {TRIGGER_GRADES.map((grade) => (
          <Column key={grade} gap="xs">
            <Row>
              <GradeBadge grade={grade} />
            </Row>
            <Text tone="muted">{t(`meaning.${grade}`)}</Text>
          </Column>
        ))}
        <Text weight="medium">{t('caution')}</Text>
      </Sheet>
    </Column>
  );
}
