import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useHaptics } from '../../components/useHaptics';
import { saveCheckIn, type CheckInSource } from '../../services/checkIn/saveCheckIn';
import { locate } from '../../services/location/locate';
import { useSession } from '../../store/useSession';
import type { Editor } from '../editor/useEditor';
import { useRouter } from '../routes';

/** Saves the draft and moves on: to Recommendation, or at the free limit to the Paywall. */
export function useSaveCheckIn(
  { draft }: Editor,
  source: CheckInSource,
  beforeLeaving: () => void,
): { save: () => void; hasFailed: boolean } {
  const session = useSession();
  const router = useRouter();
  const playHaptic = useHaptics();
  const [locating] = useState(() => locate(session));
  const saving = useMutation({
    mutationFn: () => saveCheckIn(session, { draft: draft.getState(), source, locating }),
  });

  function moveOn(outcome: 'saved' | 'overLimit'): void {
    if (!router.isFocused()) return; // The second tap of a double tap.
    beforeLeaving();
    playHaptic(outcome === 'saved' ? 'success' : 'warning');
    if (outcome === 'saved') router.replace('Recommendation', { entryId: draft.getState().id });
    else router.replace('Paywall', { atLimit: source });
  }

  return { save: () => saving.mutate(undefined, { onSuccess: moveOn }), hasFailed: saving.isError };
}
