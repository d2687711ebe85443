import { MAX_NOTES_SENT } from '@pado/core/api/ai';
import { AI_CALLS_PER_DAY } from '@pado/core/model/profile';
import Eye from 'lucide-react-native/icons/eye';
import Gauge from 'lucide-react-native/icons/gauge';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { saveSettings } from '../../services/account/settings';
import { useSettings, useTier } from '../../store/useSession';
import type { ScreenProps } from '../routes';
import { useAction } from '../shared/useAction';
import { AiConsentRow } from './AiConsentRow';

export function AiSettingsScreen({ navigation }: ScreenProps<'AiSettings'>): ReactElement {
  const t = useT('aiPrivacy');
  const settings = useT('settings');
  const tier = useTier();
  const { aiConsent, notesConsent } = useSettings();
  const save = useAction(saveSettings);

  return (
    <Screen header={<Header title={settings('page.AiSettings')} />}>
      <Card look="tinted">
        <Text variant="subheading">{t('introTitle')}</Text>
        <Text>{t('intro')}</Text>
      </Card>
      <ListGroup>
        <AiConsentRow />
        <SwitchRow
          icon={NotebookPen}
          label={t('notes')}
          detail={t('notesDetail', { notes: MAX_NOTES_SENT })}
          disabled={!aiConsent}
          isOn={aiConsent && notesConsent}
          onChange={(isOn) => save.mutate({ notesConsent: isOn })}
        />
      </ListGroup>
      <ListGroup footnote={t('retention')}>
        <ListRow
          icon={Eye}
          label={t('whatIsSent')}
          detail={t('whatIsSentDetail')}
          onPress={() => navigation.navigate('AiRequestPreview')}
        />
        <ListRow
          icon={Gauge}
          label={t('allowance')}
          detail={t(`allowanceDetail.${tier}`)}
          value={String(AI_CALLS_PER_DAY[tier])}
        />
      </ListGroup>
    </Screen>
  );
}
