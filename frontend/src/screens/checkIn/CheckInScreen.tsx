import { emptyDraft, type Draft } from '@pado/core/mood/draft';
import { useQuery } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useT } from '../../i18n/useT';
import { discardDraft, keepDraft, openDraft } from '../../services/checkIn/drafts';
import type { CheckInSource } from '../../services/checkIn/saveCheckIn';
import { useSession } from '../../store/useSession';
import { EntryEditor } from '../editor/EntryEditor';
import { useEditor } from '../editor/useEditor';
import { useHasChanges } from '../editor/useHasChanges';
import { useLeaveGuard } from '../editor/useLeaveGuard';
import { useRouter, type ScreenProps } from '../routes';
import { useAction } from '../shared/useAction';
import { useSaveCheckIn } from './useSaveCheckIn';

function CheckIn({ initial, source }: { initial: Draft; source: CheckInSource }): ReactElement {
  const t = useT('common');
  const session = useSession();
  const router = useRouter();
  const editor = useEditor(initial);
  const discard = useAction(discardDraft);
  const guard = useLeaveGuard(useHasChanges(editor, emptyDraft(initial.id)), discard.mutate);
  const { save, hasFailed } = useSaveCheckIn(editor, source, guard.lift);
  useEffect(() => keepDraft(session, editor.draft), [session, editor.draft]);

  function cancel(): void {
    // A touch on the pad is quickly redone. Typed words are worth a question.
    if (editor.draft.getState().note.trim() === '') {
      guard.lift();
      discard.mutate();
    }
    router.goBack();
  }

  return (
    <EntryEditor
      editor={editor}
      onSave={save}
      hasSaveFailed={hasFailed}
      leaveButton={<IconButton icon={X} label={t('cancel')} onPress={cancel} />}
    >
      {guard.question}
    </EntryEditor>
  );
}

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>): ReactElement {
  const session = useSession();
  const draft = useQuery({
    queryKey: ['draft', route.key],
    queryFn: () => openDraft(session),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (draft.data) return <CheckIn initial={draft.data} source={route.params.source} />;
  return (
    <Screen header={draft.isError && <Header />}>
      <Loaded query={draft}>{() => null}</Loaded>
    </Screen>
  );
}
