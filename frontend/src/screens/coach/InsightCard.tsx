import type { Finding } from '@pado/core/coach/observation';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Byline } from '../../components/Byline';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { Caption, Heading, Text } from '../../components/Text';
import { useFormat, useT } from '../../i18n/useT';
import { failureCodeOf, type FailureCode } from '../../services/api/ApiError';
import { wordDailyInsight, wordingStatusOf } from '../../services/coach/wordDailyInsight';
import { dateAt, momentAt, today } from '../../services/time';
import { useSession, useSettings } from '../../store/useSession';
import { useWatched } from '../../store/useWatched';
import { size, space } from '../../theme/sizes';
import { AiMark } from './AiMark';
import { CardLink } from './CardLink';
import { InsightPlaceholder } from './InsightPlaceholder';
import { LocalMark } from './LocalMark';
import { OfferAiButton } from './OfferAiButton';
import { useDailyInsight } from './useDailyInsight';
import { useFindingText } from './useFindingText';

const WORTH_RETRYING: (FailureCode | null)[] = ['ai_unavailable', 'timeout', 'unreachable'];

/** Why the wording is not the AI's, and what can be done about it. */
function AiStatus(): ReactElement {
  const t = useT('coach');
  const common = useT('common');
  const session = useSession();
  const { aiConsent } = useSettings();
  const { isWriting, error } = useWatched(wordingStatusOf(session));

  if (!aiConsent) return <OfferAiButton />;
  if (isWriting) return <Byline icon={Hourglass} text={t('writing')} />;
  return (
    <>
      <LocalMark error={error} />
      {WORTH_RETRYING.includes(failureCodeOf(error)) && (
        <CardLink
          icon={RotateCw}
          label={common('retry')}
          onPress={() => void wordDailyInsight(session)}
        />
      )}
    </>
  );
}

function LocalWording({ finding }: { finding: Finding }): ReactElement {
  return (
    <>
      <Text>{useFindingText(finding)}</Text>
      <AiStatus />
    </>
  );
}

function Insight({ data, isError, refetch }: ReturnType<typeof useDailyInsight>): ReactElement {
  const t = useT('coach');
  const errors = useT('errors');

  if (isError) return <Notice text={errors('readTitle')} onRetry={refetch} />;
  if (!data) return <InsightPlaceholder />;
  if (!data.choice.finding) return <Text tone="muted">{t('insight.empty')}</Text>;
  if (data.text === null) return <LocalWording finding={data.choice.finding} />;
  return (
    <>
      <Text>{data.text}</Text>
      <AiMark />
    </>
  );
}

/** An insight stands all day, so later check-ins can overtake what it says. */
function AsOf({ instant }: { instant: number }): ReactElement | null {
  const t = useT('coach');
  const { clock } = useSession().device;
  const time = useFormat().time(momentAt(clock, instant));
  if (dateAt(clock, instant) !== today(clock)) return null; // After a flight.
  return <Caption style={styles.asOf}>{t('insight.asOf', { time })}</Caption>;
}

export function InsightCard(): ReactElement {
  const t = useT('coach');
  const insight = useDailyInsight();
  const asOf = insight.data?.choice.asOf;
  return (
    <Card look="tinted" style={styles.card}>
      <Row wrap gap="xs">
        <Icon of={Lightbulb} tone="primary" size={size.smallIcon} />
        <Heading variant="caption" weight="semibold" tone="primary" style={styles.title}>
          {t('insight.title')}
        </Heading>
        {asOf ? <AsOf instant={asOf} /> : null}
      </Row>
      <Insight {...insight} />
    </Card>
  );
}

const styles = StyleSheet.create({
  asOf: { marginLeft: 'auto' },
  card: { gap: space.sm },
  title: { textTransform: 'uppercase' },
});
