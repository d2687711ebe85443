import { LOCALES, type Locale, type ThemeChoice } from '@pado/core/model/settings';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device/Device';
import type { Watched } from '../device/Watched';

const STORAGE_KEY = 'preferences';

/** What this phone must know before anyone has signed in. */
export interface Preferences {
  locale: Locale;
  theme: ThemeChoice;
  haptics: boolean;
  /** How long the app may be out of sight before it locks. Null turns the lock off. */
  lockAfterMinutes: number | null;
}

export interface PreferenceStore extends Watched<Preferences> {
  change: (changes: Partial<Preferences>) => Promise<void>;
}

function isLocale(language: string): language is Locale {
  return LOCALES.some((locale) => locale === language);
}

export function defaultPreferences({ languages }: Device['info']): Preferences {
  return {
    locale: languages.find(isLocale) ?? 'en',
    theme: 'system',
    haptics: true,
    lockAfterMinutes: null,
  };
}

export async function loadPreferences({ storage, info }: Device): Promise<PreferenceStore> {
  // Only choices are saved, so an untouched language keeps following the phone's.
  let chosen = JSON.parse((await storage.get(STORAGE_KEY)) ?? '{}') as Partial<Preferences>;
  const store = createStore<Preferences>(() => ({ ...defaultPreferences(info), ...chosen }));

  return {
    ...store,
    change: (changes) => {
      chosen = { ...chosen, ...changes };
      store.setState(changes);
      return storage.set(STORAGE_KEY, JSON.stringify(chosen));
    },
  };
}
