import type { DailyMood } from '@pado/core/statistics/dailyMeans';
import { greatest, least } from 'd3-array';
import { triggerWords } from '../../../i18n/triggerWords';
import type { Context, Section } from './Section';
import { BODY, PRINT } from './style';

const PADDING = { across: 12, down: 7 };
const LINE_HEIGHT = 13.5;

/** What to read first, for someone who has a minute before an appointment. */
export const drawSummary: Section = (context, top) => {
  const { paper } = context;
  const lines = [describeExtremes(context), ...describePatterns(context)].filter(Boolean);
  const height = lines.length * LINE_HEIGHT + 2 * PADDING.down;
  paper.box(BODY.left, top - 4, BODY.width, height, { fill: PRINT.primaryTint }, 7);
  lines.forEach((line, index) => {
    const y = top - 4 + PADDING.down + (index + 0.5) * LINE_HEIGHT;
    const width = BODY.width - 2 * PADDING.across;
    paper.text(line, BODY.left + PADDING.across, y, 'body', { width });
  });
  return top + height - 8;
};

function describeExtremes({ report, t, format }: Context): string {
  const lowest = least(report.statistics.days, ({ pleasure }) => pleasure);
  const highest = greatest(report.statistics.days, ({ pleasure }) => pleasure);
  if (!lowest || !highest || lowest === highest) return '';
  const name = ({ date, pleasure }: DailyMood): string =>
    `${format.date(date, 'dayWithYear')} (${format.signed(pleasure)})`;
  return t('extremes', { lowest: name(lowest), highest: name(highest) });
}

function describePatterns({ report, locale, t }: Context): string[] {
  const { name } = triggerWords(locale, report.situations);
  const strong = report.triggers.filter(({ grade }) => grade === 'strong');
  if (strong.length === 0) return [t('noPattern')];
  return (['higher', 'lower'] as const).map((direction) => {
    const names = strong.filter(({ effect }) => effect > 0 === (direction === 'higher')).map(name);
    return names.length > 0 ? t(direction, { names: names.join(', ') }) : '';
  });
}
