import type { Locale } from '@pado/core/model/settings';
import type { Format } from '../../../i18n/format';
import type { Translate } from '../../../i18n/translate';
import type { Report } from '../gatherReport';
import type { Paper } from './Paper';

export interface Context {
  paper: Paper;
  report: Report;
  locale: Locale;
  t: Translate<'sharedReport'>;
  mood: Translate<'mood'>;
  format: Format;
}

/** Draws from `top` downwards, and returns where it ended. */
export type Section = (context: Context, top: number) => number;
