import type { Dot } from '@pado/core/charts/scatter';
import { feelingName } from '../../i18n/moodWords';
import { useFormat, useLocale, useT } from '../../i18n/useT';

/** A dot is named by its feeling and date, or by its count when several check-ins share it. */
export function useDotWords({ pleasure, arousal, entries }: Dot): {
  name: string;
  position: string;
} {
  const t = useT('space');
  const common = useT('common');
  const format = useFormat();
  const locale = useLocale();
  const only = entries.length === 1 ? entries[0] : undefined;
  return {
    name: only
      ? `${feelingName(locale, only)} · ${format.date(only.localDate, 'day')}`
      : common('checkIns', { count: entries.length }),
    position: t('position', { pleasure: format.signed(pleasure), arousal: format.signed(arousal) }),
  };
}
