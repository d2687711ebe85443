import type { Trigger } from '@pado/core/analysis/trigger';
import { useMutation } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useT } from '../../i18n/useT';
import { rewordTriggers } from '../../services/coach/triggerWording';
import { useSession, useSettings, useTier } from '../../store/useSession';
import { useTriggerWording } from '../../store/useTriggerWording';
import { LocalMark } from './LocalMark';

/** Lets a premium user have the triggers that appeared since the daily call worded now. */
export function RewordTriggers({ triggers }: { triggers: Trigger[] }): ReactElement | null {
  const t = useT('coach');
  const session = useSession();
  const { aiConsent } = useSettings();
  const isPremium = useTier() === 'premium';
  const wordingOf = useTriggerWording();
  const unworded = triggers.filter((trigger) => wordingOf(trigger) === null);
  const reword = useMutation({ mutationFn: () => rewordTriggers(session, unworded) });

  if (!aiConsent || !isPremium || unworded.length === 0) return null;
  return (
    <>
      <Button
        compact
        look="tinted"
        icon={Sparkles}
        label={t('reword', { count: unworded.length })}
        busy={reword.isPending}
        onPress={reword.mutate}
      />
      {reword.isError && <LocalMark error={reword.error} />}
    </>
  );
}
