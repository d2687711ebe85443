import type { ReactElement } from 'react';
import { readEntryCopy } from '../../database/copies';
import { useT } from '../../i18n/useT';
import { useSyncFact } from '../../store/useSync';
import { KeyCard } from './KeyCard';

/** Stands in for an entry's note or place while this phone lacks the key to it. */
export function LockedNote({ entryId }: { entryId: string }): ReactElement | null {
  const t = useT('sync');
  const copy = useSyncFact(`copy:${entryId}`, (sql) => readEntryCopy(sql, entryId));
  const { note, location } = copy?.row.sealed ?? {};
  if (!note && !location) return null;
  const onePart = note ? 'note' : 'place';
  const title = t(`locked.${note && location ? 'both' : onePart}`);
  return <KeyCard leadsTo="Unlock" title={title} body={t('locked.body')} />;
}
