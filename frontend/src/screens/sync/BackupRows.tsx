import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { showToast } from '../../components/Toast';
import { useFormat, useLocale, useT } from '../../i18n/useT';
import { failureText } from '../../services/api/failureText';
import { codeState } from '../../services/sync/keys';
import { lastSyncedAt, syncNow } from '../../services/sync/syncNow';
import { dateAt, momentAt } from '../../services/time';
import { useDevice } from '../../store/useApp';
import { useToday } from '../../store/useClock';
import { useLocalValue } from '../../store/useLocalQuery';
import { useHasLocked, useSyncStatus, useUnsentCount } from '../../store/useSync';
import { size } from '../../theme/sizes';
import { useRouter } from '../routes';
import { useAction } from '../shared/useAction';

export function BackupRows(): ReactElement {
  const t = useT('sync');
  const router = useRouter();
  const code = useLocalValue(codeState).data ?? 'none';
  return (
    <>
      <BackupNowRow />
      <ListRow
        icon={KeyRound}
        label={t('code.title')}
        value={code === 'none' ? undefined : t(`code.state.${code}`)}
        onPress={() => router.navigate('RecoveryCode')}
      />
      {useHasLocked() && (
        <ListRow
          icon={Lock}
          label={t('unlockCard.title')}
          onPress={() => router.navigate('Unlock')}
        />
      )}
    </>
  );
}

function useLastSyncText(): string | undefined {
  const t = useT('sync');
  const format = useFormat();
  const today = useToday();
  const { clock } = useDevice();
  const instant = useLocalValue(lastSyncedAt).data;
  if (instant === undefined) return undefined;
  if (instant === null) return t('backup.never');

  const day = dateAt(clock, instant);
  const time = format.time(momentAt(clock, instant));
  return day === today
    ? t('backup.today', { time })
    : t('backup.earlier', { date: format.date(day, 'dayWithYear'), time });
}

function BackupNowRow(): ReactElement {
  const t = useT('sync');
  const locale = useLocale();
  const { isSyncing, failure } = useSyncStatus();
  const unsent = useUnsentCount();
  const lastSync = useLastSyncText();
  const backUp = useAction((session) => syncNow(session).then(() => showToast(t('backup.done'))));
  const waiting = unsent > 0 ? `${t('backup.waiting', { count: unsent })} ` : '';
  return (
    <ListRow
      icon={CloudUpload}
      label={t('backup.now')}
      detail={isSyncing ? t('backup.syncing') : lastSync}
      onPress={() => backUp.mutate()}
      trailing={
        isSyncing ? <Spinner /> : <Icon of={RefreshCw} tone="muted" size={size.smallIcon} />
      }
    >
      {failure && <Notice text={waiting + failureText(locale, failure)} />}
    </ListRow>
  );
}
