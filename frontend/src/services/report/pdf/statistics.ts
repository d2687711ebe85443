import { MIN_PAIRED_DAYS, type Correlation } from '@pado/core/statistics/correlation';
import type { SituationMood } from '@pado/core/statistics/periodStatistics';
import { DAY_PARTS } from '@pado/core/time/localTime';
import { situationName } from '../../../i18n/moodWords';
import { drawBars, LEFT_HALF, RIGHT_HALF, ROW_HEIGHT } from './bars';
import type { Context, Section } from './Section';
import { BODY, PRINT } from './style';

const FACTS = { left: BODY.left, values: BODY.left + 102, right: BODY.left + 290 };
const BESIDE_FACTS = { left: FACTS.right + 21, right: BODY.right };
const MOST_BARS = 8;

export const drawStatistics: Section = (context, top) => {
  const { paper, report, t, mood } = context;
  const facts = listFacts(context);
  const first = paper.heading(t('statistics'), '', top, FACTS.left, FACTS.right);
  facts.forEach(([label, value], index) => {
    const y = first + 3 + index * ROW_HEIGHT;
    paper.text(label, FACTS.left, y, 'body', { colour: PRINT.muted });
    paper.text(value, FACTS.values, y, 'body', { width: FACTS.right - FACTS.values });
  });

  const bars = DAY_PARTS.flatMap((part) => {
    const summary = report.statistics.dayParts[part];
    return summary ? { ...summary, name: mood(`dayPart.${part}`) } : [];
  });
  const barsEnd = drawBars(context, t('dayParts'), bars, BESIDE_FACTS, top);
  return Math.max(barsEnd, first + facts.length * ROW_HEIGHT);
};

/** Labels and values. A fact with nothing behind it is left out. */
function listFacts({ report, locale, t, mood, format }: Context): [string, string][] {
  const { topLabel, bestSituation, worstSituation, steps, sleep } = report.statistics;
  const situation = ({ key, count, mean }: SituationMood): string => {
    const name = situationName(locale, report.situations, key);
    return t('counted', { name: `${name} ${format.signed(mean)}`, count });
  };
  const link = ({ r, pairedDays: days, isLink }: Correlation): string | null => {
    if (r !== null) return t(isLink ? 'link' : 'noLink', { r: format.signed(r), days });
    return days > 0 && days < MIN_PAIRED_DAYS ? t('fewDays', { days: MIN_PAIRED_DAYS }) : null;
  };

  const percent = (share: number): number => Math.round(100 * share);
  const { pleasant, unpleasant } = report.shares;
  const facts = {
    shares: t('shares', { pleasant: percent(pleasant), unpleasant: percent(unpleasant) }),
    topLabel: topLabel && t('counted', { ...topLabel, name: mood(`feeling.${topLabel.label}`) }),
    best: bestSituation && situation(bestSituation),
    worst: worstSituation !== bestSituation && worstSituation && situation(worstSituation),
    steps: link(steps),
    sleep: link(sleep),
  };
  return (Object.keys(facts) as (keyof typeof facts)[]).flatMap((key) =>
    facts[key] ? [[t(`fact.${key}`), facts[key]]] : [],
  );
}

/** The most frequent situations and places, side by side, each from brightest to lowest. */
export const drawSurroundings: Section = (context, top) => {
  const { report, locale, t, mood } = context;
  const situations = report.statistics.situations.map(({ key, ...figures }) => ({
    ...figures,
    name: situationName(locale, report.situations, key),
  }));
  const places = report.places.map(({ category, ...figures }) => ({
    ...figures,
    name: mood(`place.${category}`),
  }));
  const lists = [
    { title: t('situations'), bars: situations },
    { title: t('places'), bars: places },
  ].filter(({ bars }) => bars.length > 0);

  const ends = lists.map(({ title, bars }, index) => {
    const frequent = bars.sort((a, b) => b.count - a.count).slice(0, MOST_BARS);
    const side = lists.length === 1 ? BODY : index === 0 ? LEFT_HALF : RIGHT_HALF;
    frequent.sort((a, b) => b.mean - a.mean);
    return drawBars(context, title, frequent, side, top);
  });
  return Math.max(top, ...ends);
};
