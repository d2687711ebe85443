import { useMutation } from '@tanstack/react-query';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useLocale, useT } from '../../i18n/useT';
import { failureCodeOf } from '../../services/api/ApiError';
import { failureText } from '../../services/api/failureText';
import type { Outcome } from '../../services/billing/checkout';
import type { Session } from '../../services/session/Session';
import { useIsOnline } from '../../store/useApp';
import { useSession, useTier } from '../../store/useSession';

type Step = (session: Session) => Promise<Outcome>;

export interface Checkout {
  run: (step: Step) => void;
  isBusy: boolean;
  outcome: Outcome | undefined;
  /** How things stand, in words. */
  notice: { text: string; isError: boolean } | null;
}

/** Buying and restoring, one at a time. */
export function useCheckout(): Checkout {
  const t = useT('premium');
  const locale = useLocale();
  const session = useSession();
  const isOnline = useIsOnline();
  const isPremium = useTier() === 'premium';
  const {
    mutate,
    isPending,
    data: outcome,
    error,
  } = useMutation({ mutationFn: (step: Step) => step(session) });
  const store = t(`store.${session.device.info.platform}`);

  function describe(): Checkout['notice'] {
    const code = failureCodeOf(error);
    if (!isOnline && outcome !== 'unconfirmed') return { text: t('offline'), isError: false };
    if (error && code !== 'offline') {
      return { text: code ? failureText(locale, error) : t('failed', { store }), isError: true };
    }
    const isOvertaken = isPremium !== (outcome === 'premium');
    if (!outcome || isOvertaken) return null;
    return {
      text: t(`outcome.${outcome}`, { store }),
      isError: outcome === 'taken' || outcome === 'refused',
    };
  }

  const notice = describe();
  // An error notice announces itself.
  useAnnouncement(notice?.isError ? null : notice?.text);
  return { run: mutate, isBusy: isPending, outcome, notice };
}
