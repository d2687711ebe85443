import { dailyMeans, type DailyMood } from '@pado/core/statistics/dailyMeans';
import { addDays, lengthOf, positionIn } from '@pado/core/time/localTime';
import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import type { Context, Section } from './Section';
import { BODY, pleasureFill, PRINT } from './style';

/** A panel for each axis, because three lines in one would not survive a black and white printer. */
const PANELS = [
  { axis: 'pleasure', height: 84 },
  { axis: 'arousal', height: 48 },
  { axis: 'dominance', height: 48 },
] as const;
type Panel = (typeof PANELS)[number];

const PANEL_GAP = 13;
const PLOT = { left: BODY.left + 132, right: BODY.right };
const MOST_DAILY_POINTS = 125;
const DATE_LABELS = 5;

interface Point extends DailyMood {
  x: number;
}

export const drawTrend: Section = (context, top) => {
  const { paper, report, t, format } = context;
  const { start, end } = report.range;
  const indexOf = (date: string): number => positionIn(report.range, date);
  const length = lengthOf(report.range);
  const step = length <= MOST_DAILY_POINTS ? 1 : 7 * Math.ceil(length / 7 / MOST_DAILY_POINTS);
  const x = scaleLinear([0, length - 1], [PLOT.left + 5, PLOT.right - 5]);

  const middleOfStep = (date: string): string => {
    const index = Math.floor(indexOf(date) / step) * step + Math.floor(step / 2);
    return addDays(start, Math.min(index, length - 1));
  };
  const days = report.statistics.days.map((day) => ({ ...day, localDate: middleOfStep(day.date) }));
  // A null breaks the line, which must not suggest knowledge of a long silence.
  const points = dailyMeans(days).flatMap((day, index, all) => {
    const isAfterGap = indexOf(day.date) - indexOf(all[index - 1]?.date ?? day.date) > 3 * step;
    return [...(isAfterGap ? [null] : []), { ...day, x: x(indexOf(day.date)) }];
  });

  let y = paper.heading(t('trend'), step === 1 ? t('daily') : t('stepped', { step }), top) + 4;
  for (const panel of PANELS.filter(({ axis }) => report.statistics[axis])) {
    drawFigures(context, panel, y);
    drawPlot(context, panel, points, y);
    y += panel.height + PANEL_GAP;
  }

  const labels = Math.min(DATE_LABELS, length);
  const style = start.slice(0, 4) === end.slice(0, 4) || step === 1 ? 'day' : 'dayWithYear';
  for (let label = 0; label < labels; label++) {
    const index = Math.round((label * (length - 1)) / Math.max(1, labels - 1));
    const align = label === 0 ? 'left' : label === labels - 1 ? 'right' : 'centre';
    paper.text(format.date(addDays(start, index), style), x(index), y - 3, 'caption', { align });
  }
  return y;
};

function drawFigures({ paper, report, t, mood, format }: Context, panel: Panel, top: number): void {
  const { mean = 0, sd = null } = report.statistics[panel.axis] ?? {};
  const middle = top + panel.height / 2;
  const spread = sd === null ? t('mean') : t('meanAndSpread', { sd: sd.toFixed(2) });
  paper.text(mood(`axis.${panel.axis}.name`), BODY.left, middle - 17, 'strong');
  paper.text(format.signed(mean), BODY.left, middle, 'figure');
  paper.text(spread, BODY.left, middle + 16, 'caption');
}

function drawPlot(context: Context, panel: Panel, points: (Point | null)[], top: number): void {
  const { paper, mood } = context;
  const { axis, height } = panel;
  const y = scaleLinear([-1, 1], [top + height, top]);
  const levels = [
    [1, `${mood(`axis.${axis}.high`)} +1`],
    [0, '0'],
    [-1, `${mood(`axis.${axis}.low`)} −1`],
  ] as const;
  paper.box(PLOT.left, top, PLOT.right - PLOT.left, height, { fill: PRINT.background }, 4);
  paper.rule(y(0), PLOT.left, PLOT.right);
  for (const [level, label] of levels) {
    paper.text(label, PLOT.left - 5, y(level) + 3 * level, 'micro', { align: 'right' });
  }

  const known = points.filter((point) => point?.[axis] !== null);
  const outline = line<Point | null>()
    .defined((point) => point !== null)
    .x((point) => point?.x ?? 0)
    .y((point) => y(point?.[axis] ?? 0))
    .curve(curveMonotoneX)(known);
  const isMain = axis === 'pleasure';
  paper.path(outline ?? '', { stroke: isMain ? PRINT.ink : PRINT.primary, thickness: 0.9 });
  for (const point of known.filter((one) => one !== null)) {
    const value = point[axis] ?? 0;
    const look = isMain
      ? { fill: pleasureFill(value), stroke: PRINT.ink }
      : { fill: PRINT.primary };
    paper.dot(point.x, y(value), isMain ? (known.length > 60 ? 1.6 : 2.4) : 1, look);
  }
}
