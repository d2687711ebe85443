import { HELP, type HelpLine, helpRegionOf } from '@pado/core/care/helpLines';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Introduction } from '../../components/Introduction';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { chooseHelpRegion, chosenHelpRegion } from '../../services/care/helpRegion';
import { useDevice } from '../../store/useApp';
import { useLocalValue } from '../../store/useLocalQuery';
import { useAction } from '../shared/useAction';
import { ContactButton } from './ContactButton';
import { RegionPicker } from './RegionPicker';

function LineCard({ line: { key, address, channels } }: { line: HelpLine }): ReactElement {
  const t = useT('care');
  return (
    <Card>
      <Heading>{t(`line.${key}`)}</Heading>
      <Row wrap>
        {channels.map((channel) => (
          <ContactButton key={channel} channel={channel} address={address} />
        ))}
      </Row>
    </Card>
  );
}

function EmergencyCard({ numbers }: { numbers: string[] }): ReactElement {
  const t = useT('care');
  return (
    <Card>
      <Column gap="xs">
        <Heading>{t('danger')}</Heading>
        <Text tone="muted">{t('dangerBody')}</Text>
      </Column>
      {numbers.length > 0 && (
        <Row wrap>
          {numbers.map((number) => (
            <ContactButton key={number} isEmergency channel="call" address={number} />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function HelpLinesScreen(): ReactElement {
  const t = useT('care');
  const settings = useT('settings');
  const { info } = useDevice();
  const saved = useLocalValue(chosenHelpRegion).data;
  const choose = useAction(chooseHelpRegion);
  // The numbers never wait for the database, nor depend on it working.
  const region = choose.variables ?? saved ?? helpRegionOf(info.region);
  return (
    <Screen header={<Header title={settings('page.HelpLines')} />}>
      <Introduction title={t('title')} body={t('body')} />
      <RegionPicker value={region} onChange={choose.mutate} />
      {HELP[region].lines.map((line) => (
        <LineCard key={line.key} line={line} />
      ))}
      <EmergencyCard numbers={HELP[region].emergency} />
    </Screen>
  );
}
