import type { ReactElement } from 'react';
import { Toast } from '../../components/Toast';
import { useT } from '../../i18n/useT';
import { undoableDeletions, undoDeletions } from '../../services/entries/deleteEntry';
import { useSession } from '../../store/useSession';
import { useWatched } from '../../store/useWatched';
import { useAction } from '../shared/useAction';

export function UndoToast(): ReactElement | null {
  const t = useT('history');
  const count = useWatched(undoableDeletions(useSession())).length;
  const undo = useAction(undoDeletions);
  if (count === 0) return null;
  return (
    <Toast
      text={t('deleted', { count })}
      action={{ label: t('undo'), onPress: () => undo.mutate() }}
    />
  );
}
