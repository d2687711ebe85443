import type { Locale } from '@pado/core/model/settings';

/** Each in its own words, so it can be found from the other. */
export const LANGUAGES: { value: Locale; label: string }[] = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
];
