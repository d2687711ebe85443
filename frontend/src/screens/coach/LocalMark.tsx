import { useIsFocused } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Byline } from '../../components/Byline';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useT } from '../../i18n/useT';
import { failureCodeOf } from '../../services/api/ApiError';

/** Marks the app's own wording, and says why if the AI's was asked for and did not come. */
export function LocalMark({ error }: { error: unknown }): ReactElement {
  const t = useT('coach');
  const code = failureCodeOf(error);
  const reason = code === 'offline' || code === 'quota_exhausted' ? code : 'other';
  const failure = error ? t(`failure.${reason}`) : null;
  useAnnouncement(useIsFocused() ? failure : null);
  return <Byline icon={Smartphone} text={failure ?? t('byApp')} />;
}
