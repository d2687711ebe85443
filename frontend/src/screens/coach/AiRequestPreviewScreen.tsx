import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Caption, Text } from '../../components/Text';
import { useLocale, useT } from '../../i18n/useT';
import {
  nextRequest,
  REQUEST_KINDS,
  type AiRequest,
  type RequestKind,
} from '../../services/coach/nextRequest';
import { useToday } from '../../store/useClock';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useSettings, useTier } from '../../store/useSession';
import { ReadableRequest } from './ReadableRequest';

function Request({ request }: { request: AiRequest | null }): ReactElement {
  const t = useT('aiPrivacy');
  const [isExact, setIsExact] = useState(false);
  if (!request) return <EmptyState title={t('nothingTitle')} body={t('nothingBody')} />;
  return (
    <>
      {isExact ? (
        <Card>
          <Text variant="caption" selectable>
            {JSON.stringify(request, null, 4)}
          </Text>
        </Card>
      ) : (
        <ReadableRequest request={request} />
      )}
      <Button
        look="soft"
        label={t(isExact ? 'showReadable' : 'showExact')}
        onPress={() => setIsExact(!isExact)}
      />
    </>
  );
}

export function AiRequestPreviewScreen(): ReactElement {
  const t = useT('aiPrivacy');
  const { aiConsent } = useSettings();
  const isPremium = useTier() === 'premium';
  const [kind, setKind] = useState<RequestKind>('insight');
  const query = useLocalQuery({
    key: ['nextAiRequest', kind, useToday(), useLocale()],
    topics: ['entry', 'setting', 'recommendation', 'health', 'place'],
    read: (session) => nextRequest(session, kind),
  });
  const options = REQUEST_KINDS.map((value) => ({ value, label: t(`request.${value}`) }));

  return (
    <Screen header={<Header title={t('whatIsSent')} />}>
      <Text>{t(aiConsent ? 'previewOn' : 'previewOff')}</Text>
      <Notice icon={ShieldCheck} text={t('never')} />
      {isPremium && (
        <Segments label={t('whatIsSent')} options={options} value={kind} onChange={setKind} />
      )}
      <Caption>{t(`sentWhen.${kind}`)}</Caption>
      <Loaded query={query}>{(request) => <Request request={request} />}</Loaded>
    </Screen>
  );
}
