import type { SituationKey } from '@pado/core/model/situation';
import { useCallback } from 'react';
import { situationName } from '../i18n/moodWords';
import { useLocale } from '../i18n/useT';
import { useSession } from './useSession';
import { useWatched } from './useWatched';

export function useSituationName(): (key: SituationKey) => string {
  const locale = useLocale();
  const own = useWatched(useSession().situations);
  return useCallback((key) => situationName(locale, own, key), [locale, own]);
}
