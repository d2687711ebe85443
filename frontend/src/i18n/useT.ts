import type { Locale } from '@pado/core/model/settings';
import { createContext, use, useMemo } from 'react';
import { formatFor, type Format } from './format';
import { translatorFor, type Namespace, type Translate } from './translate';

export const LocaleContext = createContext<Locale>('en');

export function useLocale(): Locale {
  return use(LocaleContext);
}

export function useT<Name extends Namespace>(name: Name): Translate<Name> {
  const locale = useLocale();
  return useMemo(() => translatorFor(locale, name), [locale, name]);
}

export function useFormat(): Format {
  return formatFor(useLocale());
}
