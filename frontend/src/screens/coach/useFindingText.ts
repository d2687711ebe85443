import type { Subject } from '@pado/core/coach/facts';
import type { Finding } from '@pado/core/coach/observation';
import type { BuiltInSituation } from '@pado/core/model/situation';
import type { DayPart, Weekday } from '@pado/core/time/localTime';
import { feelingName } from '../../i18n/moodWords';
import { useFormat, useLocale, useT } from '../../i18n/useT';
import { useSituationName } from '../../store/useSituationName';

/** The app's own wording of a finding. Unlike the AI's, it can name the user's own situations. */
export function useFindingText({ observation: seen, ownSituationId }: Finding): string {
  const t = useT('observations');
  const mood = useT('mood');
  const actions = useT('actions');
  const locale = useLocale();
  const format = useFormat();
  const situationName = useSituationName();

  const nameOf = (situation: BuiltInSituation) => situationName(ownSituationId ?? situation);
  const on = ({ weekday, dayPart }: { weekday: Weekday; dayPart: DayPart }) =>
    t(`on.${dayPart}`, { weekday: format.weekday(weekday, 'long') });
  function when(subject: Subject): string {
    if ('situation' in subject) return t('when.situation', { name: nameOf(subject.situation) });
    if ('place' in subject) return t('when.place', { name: mood(`place.${subject.place}`) });
    if ('dayPart' in subject) return t(`during.${subject.dayPart}`);
    return t('when.weekday', { name: format.weekday(subject.weekday, 'long') });
  }

  switch (seen.kind) {
    case 'pattern':
      return t(`${seen.grade}.${seen.direction}`, { ...seen, when: when(seen.subject) });
    case 'helpfulAction':
      return t(seen.kind, { ...seen, title: actions(`${seen.action}.title`) });
    case 'healthLink':
      return t(`healthLink.${seen.direction}`, { ...seen, more: t(`more.${seen.measure}`) });
    case 'weekShift':
    case 'yesterday':
      return t(`${seen.kind}.${seen.direction}`, {
        now: format.signed(seen.pleasure),
        before: format.signed(seen.earlierPleasure),
      });
    case 'energyRhythm':
      return t(seen.kind, {
        liveliest: t(`during.${seen.liveliest}`),
        stillest: t(`during.${seen.stillest}`),
      });
    case 'commonFeeling':
      return t(seen.kind, { ...seen, feeling: mood(`feeling.${seen.feeling}`) });
    case 'brightestMoment':
      return seen.situation
        ? t('brightestMomentIn', { on: on(seen), name: nameOf(seen.situation) })
        : t(seen.kind, { on: on(seen) });
    case 'recentMoment':
      return t(seen.kind, {
        on: on(seen),
        feeling: feelingName(locale, { ...seen, label: seen.feeling }),
      });
    case 'progress':
      return t(seen.kind, seen);
  }
}
