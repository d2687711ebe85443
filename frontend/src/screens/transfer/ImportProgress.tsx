import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useT } from '../../i18n/useT';
import { useRouter } from '../routes';
import { ImportPage } from './ImportPage';

export function ImportProgress({ fraction }: { fraction: number }): ReactElement {
  const t = useT('importing');
  return (
    <ImportPage>
      <EmptyState title={t('savingTitle')} body={t('savingBody')}>
        <View style={styles.wide}>
          <ProgressBar label={t('savingTitle')} fraction={fraction} />
        </View>
      </EmptyState>
    </ImportPage>
  );
}

export function ImportDone({ count }: { count: number }): ReactElement {
  const t = useT('importing');
  const router = useRouter();
  const outcome = count > 0 ? t('added', { count }) : t('addedHealth');
  const openHistory = (): void => router.popTo('Tabs', { screen: 'History' });
  useAnnouncement(outcome);
  return (
    <ImportPage>
      <EmptyState
        icon={Check}
        title={t('doneTitle')}
        body={outcome}
        action={{ label: t('openHistory'), onPress: openHistory }}
      />
    </ImportPage>
  );
}

const styles = StyleSheet.create({ wide: { alignSelf: 'stretch' } });
