import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useT } from '../../i18n/useT';
import { useLockedCounts } from '../../store/useSync';
import { useRouter } from '../routes';

/** Says what a file made on this phone would lack, for want of the recovery code. */
export function LockedNotice(): ReactElement | null {
  const t = useT('exporting');
  const sync = useT('sync');
  const router = useRouter();
  const locked = useLockedCounts();
  const sentences = [
    locked?.notes && t('lockedNotes', { count: locked.notes }),
    locked?.places && t('lockedPlaces', { count: locked.places }),
  ].filter(Boolean);
  if (sentences.length === 0) return null;

  const unlock = { label: sync('enterCode'), onPress: () => router.navigate('Unlock') };
  return <Notice icon={Lock} text={sentences.join(' ')} action={unlock} />;
}
