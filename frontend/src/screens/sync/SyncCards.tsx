import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { readConflictIds } from '../../database/copies';
import { hasUnsent } from '../../database/unsentRows';
import { useT } from '../../i18n/useT';
import { bookmark } from '../../services/sync/pull';
import { useLocalValue } from '../../store/useLocalQuery';
import { useSyncFact, useSyncStatus } from '../../store/useSync';
import { useRouter } from '../routes';
import { UnlockReminder } from './KeyReminder';

/** What sync has to say on Home. While all is well, that is nothing. */
export function SyncCards(): ReactElement {
  const t = useT('sync');
  const { failure } = useSyncStatus();
  const isWaiting = useSyncFact('hasUnsent', hasUnsent);
  const needsUpdate = useLocalValue(bookmark).data?.skippedBy !== undefined;
  return (
    <>
      {failure && isWaiting && <Notice icon={CloudOff} text={t('willSyncLater')} />}
      {needsUpdate && <Notice text={t('needsUpdate')} />}
      <ConflictsRow />
      <UnlockReminder />
    </>
  );
}

function ConflictsRow(): ReactElement | null {
  const t = useT('sync');
  const title = useT('common')('entry.conflict');
  const router = useRouter();
  const ids = useSyncFact('conflicts', readConflictIds) ?? [];
  const [entryId] = ids;
  if (!entryId) return null;
  const onPress = (): void =>
    ids.length === 1
      ? router.navigate('EntryDetail', { entryId })
      : router.navigate('EntryList', { title, of: ids });
  return (
    <ListGroup>
      <ListRow
        icon={Copy}
        label={title}
        detail={t('conflict.review', { count: ids.length })}
        onPress={onPress}
      />
    </ListGroup>
  );
}
