import { MIN_ENTRIES_FOR_PATTERNS } from '@pado/core/analysis/trigger';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import { useOpenCheckIn } from '../checkIn/useOpenCheckIn';

export function TooFewEntries({ count }: { count: number }): ReactElement {
  const t = useT('insights');
  const action = { label: useT('common')('checkIn'), onPress: useOpenCheckIn() };
  const progress = t('progress', { done: count, needed: MIN_ENTRIES_FOR_PATTERNS });
  return (
    <EmptyState title={t('tooFewTitle')} body={t('tooFewBody')} action={action}>
      <Column gap="sm" style={styles.progress}>
        <ProgressBar label={progress} fraction={count / MIN_ENTRIES_FOR_PATTERNS} />
        <Text aria-hidden variant="caption" tone="muted" centred>
          {progress}
        </Text>
      </Column>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ progress: { width: '70%' } });
