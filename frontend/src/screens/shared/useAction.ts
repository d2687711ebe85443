import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showToast } from '../../components/Toast';
import { useLocale } from '../../i18n/useT';
import { failureText } from '../../services/api/failureText';
import type { Session } from '../../services/session/Session';
import { useSession } from '../../store/useSession';

/** Runs a use case for the signed-in user. A failure is never silent: it shows as a toast. */
export function useAction<Result, Input = void>(
  run: (session: Session, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const session = useSession();
  const locale = useLocale();
  return useMutation({
    mutationFn: (input: Input) => run(session, input),
    onError: (error) => showToast(failureText(locale, error)),
  });
}
