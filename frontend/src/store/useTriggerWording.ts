import type { Trigger } from '@pado/core/analysis/trigger';
import { claimOf, describeTrigger } from '@pado/core/coach/describe';
import { useLocale } from '../i18n/useT';
import { readTriggerWording } from '../services/coach/triggerWording';
import { useLocalQuery } from './useLocalQuery';

/** The AI's sentence for a trigger, or null if it has none that is still true. It makes no call. */
export function useTriggerWording(): (trigger: Trigger) => string | null {
  const locale = useLocale();
  const { data } = useLocalQuery({
    key: ['triggerWording', locale],
    topics: ['insight'],
    read: (session) => readTriggerWording(session, locale),
  });
  return (trigger) => data?.get(claimOf(describeTrigger(trigger))) ?? null;
}
