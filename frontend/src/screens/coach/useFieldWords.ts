import { clockTimeOf, type Weekday } from '@pado/core/time/localTime';
import { LANGUAGES } from '../../i18n/languages';
import { actions, aiPrivacy, mood, triggers } from '../../i18n/messages';
import { useFormat, useLocale } from '../../i18n/useT';
import type { AiRequest } from '../../services/coach/nextRequest';

type FieldsOf<Value> = Value extends (infer Item)[]
  ? FieldsOf<Item>
  : Value extends object
    ? { [Key in keyof Value]: Key | FieldsOf<Value[Key]> }[keyof Value]
    : never;

/** Every field of every request, at any depth. One without a label fails the type check. */
export type Field = FieldsOf<AiRequest>;

const SIGNED: Field[] = ['pleasure', 'earlierPleasure', 'arousal', 'dominance', 'effect'];

/** Puts one value of a request into the words that the rest of the app uses for it. */
export function useFieldWords(): (field: Field, value: string | number) => string {
  const locale = useLocale();
  const format = useFormat();
  const { situation, place, dayPart, feeling } = mood[locale];
  const names: Partial<Record<Field, Record<string, string>>> = {
    situation,
    situations: situation,
    place,
    feeling,
    dayPart,
    liveliest: dayPart,
    stillest: dayPart,
    grade: triggers[locale].grade,
    locale: Object.fromEntries(LANGUAGES.map(({ value, label }) => [value, label])),
    action: Object.fromEntries(
      Object.entries(actions[locale]).map(([key, { title }]) => [key, title]),
    ),
  };

  return (field, value) => {
    if (typeof value === 'number') {
      if (field === 'utcOffset')
        return `UTC${value < 0 ? '−' : '+'}${clockTimeOf(Math.abs(value))}`;
      return SIGNED.includes(field) ? format.signed(value) : format.number(value);
    }
    if (field === 'notes') return `“${value}”`;
    if (field === 'weekday') return format.weekday(value as Weekday, 'long');
    const words: Record<string, string> = names[field] ?? aiPrivacy[locale].value;
    return words[value] ?? value;
  };
}
