import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { useT } from '../../i18n/useT';
import { useRouter } from '../routes';

interface LockedPlacesProps {
  count: number;
  /** No place is open, so this stands in for the map. */
  isAll?: boolean;
}

export function LockedPlaces({ count, isAll }: LockedPlacesProps): ReactElement {
  const t = useT('map');
  const router = useRouter();
  const text = t('locked', { count });
  const unlock = { label: useT('sync')('enterCode'), onPress: () => router.navigate('Unlock') };
  return isAll ? (
    <EmptyState icon={Lock} title={t('lockedTitle')} body={text} action={unlock} />
  ) : (
    <Notice icon={Lock} text={text} action={unlock} />
  );
}
