import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useT } from '../../i18n/useT';
import { useLockedCounts } from '../../store/useSync';
import { useRouter } from '../routes';

export function LockedPlacesNotice(): ReactElement | null {
  const t = useT('map');
  const sync = useT('sync');
  const router = useRouter();
  const count = useLockedCounts()?.places;
  if (!count) return null;
  const unlock = { label: sync('enterCode'), onPress: () => router.navigate('Unlock') };
  return <Notice icon={Lock} text={t('locked', { count })} action={unlock} />;
}
