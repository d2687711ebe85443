import { LOCALES, type Locale } from '@pado/core/model/settings';
import { josa } from 'es-hangul';
import { createInstance, type TFunction } from 'i18next';
import * as messages from './messages';

export type Namespace = keyof typeof messages;
export type Translate<Name extends Namespace> = TFunction<Name>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in Namespace]: (typeof messages)[Name]['en'] };
  }
}

function messagesIn(locale: Locale): Record<string, object> {
  return Object.fromEntries(Object.entries(messages).map(([name, both]) => [name, both[locale]]));
}

const i18next = createInstance();
void i18next.init({
  resources: Object.fromEntries(LOCALES.map((locale) => [locale, messagesIn(locale)])),
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

// `{{name, 이/가}}` gives 운동이 or 회의가.
for (const particle of ['이/가', '을/를', '은/는', '와/과', '으로/로', '이에요/예요'] as const) {
  i18next.services.formatter?.add(particle, (word) => josa(String(word), particle));
}

export function translatorFor<Name extends Namespace>(locale: Locale, name: Name): Translate<Name> {
  return i18next.getFixedT(locale, name);
}
