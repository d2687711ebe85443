import { lengthOf } from '@pado/core/time/localTime';
import type { Context, Section } from './Section';
import { BODY, PRINT } from './style';

const MARK_RADIUS = 20;

export const drawTitle: Section = ({ paper, report, t, format }, top) => {
  const { range, statistics, madeOn } = report;
  const [r, middle] = [MARK_RADIUS, top + MARK_RADIUS];
  const water = (swell: number): string =>
    `M${BODY.left} ${middle}q${r / 2} ${swell} ${r} 0q${r / 2} ${-swell} ${r} 0a${r} ${r} 0 0 1 ${-2 * r} 0Z`;
  paper.dot(BODY.left + r, middle, r, { fill: PRINT.primaryTint });
  paper.path(water(9), { fill: PRINT.primary, opacity: 0.4 });
  paper.path(water(-6), { fill: PRINT.primary });

  const left = BODY.left + 2 * r + 12;
  const coverage = t('coverage', {
    count: statistics.count,
    logged: statistics.days.length,
    days: lengthOf(range),
  });
  const made = t('made', { date: format.date(madeOn, 'dayWithYear') });
  paper.text(t('title'), left, top + 11, 'title');
  paper.text(format.range(range, 'dayWithYear'), left, top + 32, 'body');
  paper.text(coverage, BODY.right, top + 16, 'strong', { align: 'right' });
  paper.text(made, BODY.right, top + 32, 'caption', { align: 'right' });
  return top + 2 * r;
};

export function drawFooter({ paper, t }: Context, page: number, pages: number): void {
  const y = BODY.bottom + 20;
  paper.rule(y - 10);
  paper.text(t('footer'), BODY.left, y, 'caption', { width: BODY.width - 40, maxLines: 2 });
  paper.text(`${page} / ${pages}`, BODY.right, y, 'caption', { align: 'right' });
}
