import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { useRouter } from '../routes';
import { REPORT_SECTIONS } from './reportSections';

/** What the written report would add, for a free user. */
export function ReportPitch(): ReactElement {
  const t = useT('coach');
  const router = useRouter();
  return (
    <>
      <Text tone="muted">{t('report.pitch')}</Text>
      {REPORT_SECTIONS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <Icon of={icon} tone="primary" />
          <Text>{t(`report.adds.${name}`)}</Text>
        </Row>
      ))}
      <Button
        compact
        look="tinted"
        label={t('report.seePremium')}
        onPress={() => router.navigate('Paywall')}
      />
    </>
  );
}
