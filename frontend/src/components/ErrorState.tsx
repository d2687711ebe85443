import CloudRain from 'lucide-react-native/icons/cloud-rain';
import type { ReactElement } from 'react';
import { useT } from '../i18n/useT';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  kind?: 'read' | 'crash' | 'launch';
  onRetry: () => void;
}

export function ErrorState({ kind = 'read', onRetry }: ErrorStateProps): ReactElement {
  const t = useT('errors');
  const common = useT('common');
  return (
    <EmptyState
      icon={CloudRain}
      title={t(`${kind}Title`)}
      body={t(kind === 'launch' ? 'launchBody' : 'dataIsSafe')}
      action={{ label: common('retry'), onPress: onRetry }}
    />
  );
}
