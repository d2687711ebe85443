import { pleasureName } from '../../i18n/moodWords';
import { useFormat, useLocale, useT } from '../../i18n/useT';

type Logged = { count: number; pleasure: number | null };

/** What a screen reader hears in place of a day's or a month's colour. */
export function useMoodLabel(): (name: string, logged: Logged | undefined) => string {
  const t = useT('insights');
  const common = useT('common');
  const format = useFormat();
  const locale = useLocale();
  return (name, { count, pleasure } = { count: 0, pleasure: null }) => {
    if (pleasure === null) return `${name}, ${t('noCheckIns')}`;
    const mood = `${pleasureName(locale, pleasure)} ${format.signed(pleasure)}`;
    return `${name}, ${mood}, ${common('checkIns', { count })}`;
  };
}
