import type { ListedEntry } from '@pado/core/model/entry';
import { draftOf, noteLimitFor } from '@pado/core/mood/draft';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useHaptics } from '../../components/useHaptics';
import { listEntriesById } from '../../database/entries';
import { useT } from '../../i18n/useT';
import { deleteEntry } from '../../services/entries/deleteEntry';
import { editEntry } from '../../services/entries/editEntry';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useSession } from '../../store/useSession';
import { EntryEditor } from '../editor/EntryEditor';
import { useEditor } from '../editor/useEditor';
import { useHasChanges } from '../editor/useHasChanges';
import { useLeaveGuard } from '../editor/useLeaveGuard';
import { useRouter, type ScreenProps } from '../routes';
import { useAction } from '../shared/useAction';
import { ConflictCard } from '../sync/ConflictCard';
import { LockedNote } from '../sync/LockedNote';

function EntryDetail({ entry, isGone }: { entry: ListedEntry; isGone: boolean }): ReactElement {
  const t = useT('checkIn');
  const common = useT('common');
  const session = useSession();
  const router = useRouter();
  const playHaptic = useHaptics();
  const [stored, setStored] = useState(() => draftOf(entry));
  const editor = useEditor(stored);
  const hasChanges = useHasChanges(editor, stored);
  const guard = useLeaveGuard(hasChanges);

  // What syncs in is shown, unless that would disturb an edit.
  useEffect(() => {
    if (hasChanges) return;
    const latest = draftOf(entry);
    setStored(latest);
    editor.replace(latest);
  }, [entry, editor, hasChanges]);

  function leave(): void {
    guard.lift();
    if (router.isFocused()) router.goBack();
  }
  const deletion = useAction(deleteEntry);
  const saving = useMutation({
    mutationFn: async () => {
      if (hasChanges && !(await editEntry(session, stored, editor.draft.getState()))) return;
      playHaptic('success');
      leave();
    },
  });

  return (
    <EntryEditor
      editor={editor}
      fixedOffset={entry.utcOffset}
      noteLimit={noteLimitFor(stored.note)}
      onSave={() => saving.mutate()}
      hasSaveFailed={saving.isError}
      besideSave={
        <Button
          look="danger"
          label={common('delete')}
          onPress={() => deletion.mutate(entry.id, { onSuccess: leave })}
        />
      }
    >
      {isGone && deletion.isIdle && <Notice isError text={t('gone.body')} />}
      <ConflictCard entryId={entry.id} />
      <LockedNote entryId={entry.id} />
      {guard.question}
    </EntryEditor>
  );
}

export function EntryDetailScreen({ route }: ScreenProps<'EntryDetail'>): ReactElement {
  const t = useT('checkIn');
  const { entryId } = route.params;
  const query = useLocalQuery({
    key: ['entryDetail', entryId],
    topics: ['entry'],
    read: ({ db }) => db.read((sql) => listEntriesById(sql, [entryId])),
  });
  // An entry deleted on another phone stays on screen, so that typed words can still be copied.
  const found = query.data?.[0];
  const [entry, setEntry] = useState(found);
  if (found && found !== entry) setEntry(found);

  if (entry) return <EntryDetail entry={entry} isGone={!found} />;
  return (
    <Screen header={<Header />}>
      <Loaded query={query}>
        {() => <EmptyState icon={Trash} title={t('gone.title')} body={t('gone.body')} />}
      </Loaded>
    </Screen>
  );
}
