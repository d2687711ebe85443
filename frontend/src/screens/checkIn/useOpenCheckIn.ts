import type { Action } from '../../components/Button';
import { useT } from '../../i18n/useT';
import { checkInsLeft } from '../../services/checkIn/limit';
import { useRouter } from '../routes';
import { useAction } from '../shared/useAction';

/** Opens Check-in, or the Paywall for a free user who has had today's three. */
export function useOpenCheckIn(): () => void {
  const router = useRouter();
  const open = useAction(async (session) => {
    if ((await checkInsLeft(session)) > 0) router.navigate('CheckIn', { source: 'manual' });
    else router.navigate('Paywall', { atLimit: 'manual' });
  });
  return () => open.mutate();
}

/** The button that empty states offer. */
export function useCheckInAction(): Action {
  return { label: useT('common')('checkIn'), onPress: useOpenCheckIn() };
}
