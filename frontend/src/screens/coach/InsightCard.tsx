import type { Finding } from '@pado/core/coach/observation';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { wordingStatusOf } from '../../services/coach/wordDailyInsight';
import { useSession, useSettings } from '../../store/useSession';
import { useWatched } from '../../store/useWatched';
import { size, space } from '../../theme/sizes';
import { AiMark } from './AiMark';
import { Byline } from './Byline';
import { LocalMark } from './LocalMark';
import { OfferAiButton } from './OfferAiButton';
import { useDailyInsight } from './useDailyInsight';
import { useFindingText } from './useFindingText';

function LocalWording({ finding }: { finding: Finding }): ReactElement {
  const t = useT('coach');
  const { aiConsent } = useSettings();
  const { isWriting, error } = useWatched(wordingStatusOf(useSession()));
  const mark = isWriting ? (
    <Byline icon={Hourglass} text={t('writing')} />
  ) : (
    <LocalMark error={error} />
  );
  return (
    <>
      <Text>{useFindingText(finding)}</Text>
      {aiConsent ? mark : <OfferAiButton />}
    </>
  );
}

function Insight(): ReactElement {
  const t = useT('coach');
  const errors = useT('errors');
  const common = useT('common');
  const { data, isError, refetch } = useDailyInsight();

  if (isError)
    return (
      <Notice text={errors('readTitle')} action={{ label: common('retry'), onPress: refetch }} />
    );
  if (!data?.choice.finding)
    return <Text tone="muted">{t(data ? 'insight.empty' : 'insight.looking')}</Text>;
  if (data.text === null) return <LocalWording finding={data.choice.finding} />;
  return (
    <>
      <Text>{data.text}</Text>
      <AiMark />
    </>
  );
}

export function InsightCard(): ReactElement {
  const t = useT('coach');
  return (
    <Card look="tinted" style={styles.card}>
      <Row gap="xs">
        <Icon of={Lightbulb} tone="primary" size={size.smallIcon} />
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          tone="primary"
          style={styles.title}
        >
          {t('insight.title')}
        </Text>
      </Row>
      <Insight />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  title: { textTransform: 'uppercase' },
});
