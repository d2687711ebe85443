import { triggerWords, type TriggerWords } from '../../i18n/triggerWords';
import { useLocale } from '../../i18n/useT';
import { useSession } from '../../store/useSession';
import { useWatched } from '../../store/useWatched';

export function useTriggerWords(): TriggerWords {
  return triggerWords(useLocale(), useWatched(useSession().situations));
}
