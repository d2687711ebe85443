import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { HeroWave } from '../../components/wave/HeroWave';
import { useLocale, useT } from '../../i18n/useT';
import { leaveAccount } from '../../services/account/manageAccount';
import { failureText } from '../../services/api/failureText';
import { restoreProgress } from '../../services/sync/restoreProgress';
import { syncNow } from '../../services/sync/syncNow';
import { useLocalValue } from '../../store/useLocalQuery';
import { useSession } from '../../store/useSession';
import { useSyncStatus } from '../../store/useSync';
import { useTheme } from '../../theme/Theme';
import { useAction } from '../shared/useAction';

const WAVE_SIZE = { usual: 148, cramped: 104 };

/** Shown while a new phone makes its first pull. The water rises as the history arrives. */
export function RestoringScreen(): ReactElement {
  const t = useT('sync');
  const locale = useLocale();
  const { isCramped } = useTheme();
  const { failure, isSyncing } = useSyncStatus();
  const { entries = 0, fraction = 0 } = useLocalValue(restoreProgress).data ?? {};
  const water = { pleasure: 0.7, arousal: failure ? -1 : 0, dominance: 2.6 * fraction - 1 };
  return (
    <Screen footer={failure && <WaysOn isRetrying={isSyncing} />}>
      <Column gap="xxl" style={styles.middle}>
        <HeroWave mood={water} size={WAVE_SIZE[isCramped ? 'cramped' : 'usual']} />
        <Column gap="sm">
          <Heading variant="title" centred>
            {t('restoring.title')}
          </Heading>
          <Text tone="muted" centred tabular>
            {entries > 0 ? t('restoring.entries', { count: entries }) : t('restoring.starting')}
          </Text>
        </Column>
        <ProgressBar label={t('restoring.title')} fraction={fraction} />
        {failure && (
          <Notice
            icon={CloudOff}
            text={`${failureText(locale, failure)} ${t('restoring.paused')}`}
          />
        )}
      </Column>
    </Screen>
  );
}

function WaysOn({ isRetrying }: { isRetrying: boolean }): ReactElement {
  const t = useT('sync');
  const common = useT('common');
  const session = useSession();
  const signOut = useAction(leaveAccount);
  return (
    <>
      <Button label={common('retry')} busy={isRetrying} onPress={() => void syncNow(session)} />
      <Button
        look="plain"
        label={t('restoring.signOut')}
        busy={signOut.isPending}
        onPress={signOut.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
