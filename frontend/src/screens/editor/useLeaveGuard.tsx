import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useT } from '../../i18n/useT';
import { useRouter } from '../routes';

interface LeaveGuard {
  /** Render this somewhere in the screen. */
  question: ReactElement;
  /** Lets the next navigation through without the question. */
  lift: () => void;
}

/** Asks before Back or a swipe throws changes away. */
export function useLeaveGuard(hasChanges: boolean, onDiscard?: () => void): LeaveGuard {
  const t = useT('checkIn');
  const router = useRouter();
  const isLifted = useRef(false);
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLifted.current) router.dispatch(data.action);
    else setHeldBack(data.action);
  });

  function discard(): void {
    onDiscard?.();
    setHeldBack(null);
    if (heldBack) router.dispatch(heldBack);
  }

  return {
    lift: () => void (isLifted.current = true),
    question: (
      <ConfirmSheet
        isDestructive
        isOpen={heldBack !== null}
        title={t('leave.title')}
        body={t('leave.body')}
        confirm={{ label: t('leave.discard'), onPress: discard }}
        cancelLabel={t('leave.stay')}
        onClose={() => setHeldBack(null)}
      />
    ),
  };
}
