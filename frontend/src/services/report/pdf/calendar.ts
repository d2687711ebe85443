import { WEEKDAYS, type LocalDate } from '@pado/core/time/localTime';
import { isInRange, monthOf, monthSlots } from '@pado/core/time/periods';
import { range as steps } from 'd3-array';
import type { Context, Section } from './Section';
import { BODY, pleasureFill, PRINT } from './style';

const MOST_MONTHS = 12;
const MONTH_GAP = 12;
const MONTH_HEAD = 21;
/** Below this, the ramp is dark enough to need white figures. */
const DARK_FILL = -0.8;

interface Cell {
  width: number;
  height: number;
}

export const drawCalendar: Section = (context, top) => {
  const { paper, report, t } = context;
  const logged = [...new Set(report.statistics.days.map(({ date }) => monthOf(date).start))];
  const months = logged.slice(-MOST_MONTHS);
  const rows = months.length > 5 ? 2 : 1;
  const columns = Math.ceil(months.length / rows);
  const pitch = (BODY.width + MONTH_GAP) / columns;
  const cell = { width: (pitch - MONTH_GAP) / 7, height: rows === 1 ? 19 : 10.5 };
  const weeks = Math.max(...months.map((first) => Math.ceil(monthSlots(first).length / 7)));
  const rowHeight = MONTH_HEAD + weeks * cell.height + 6;

  const remark = logged.length > MOST_MONTHS ? t('latestMonths') : t('dayColour');
  const y = paper.heading(t('calendar'), remark, top);
  months.forEach((first, index) => {
    const left = BODY.left + (index % columns) * pitch;
    drawMonth(context, first, left, y + Math.floor(index / columns) * rowHeight, cell);
  });
  return drawLegend(context, y + rows * rowHeight);
};

function drawMonth(
  context: Context,
  first: LocalDate,
  left: number,
  top: number,
  cell: Cell,
): void {
  const { paper, report, format } = context;
  const centre = (slot: number): number => left + ((slot % 7) + 0.5) * cell.width;
  const [width, height] = [cell.width - 1.5, cell.height - 1.5];
  paper.text(format.date(first, 'monthWithYear'), left + 1, top + 3, 'strong');
  WEEKDAYS.forEach((weekday, slot) => {
    const initial = format.weekday(weekday, 'short').charAt(0);
    paper.text(initial, centre(slot), top + 15.5, 'micro', { align: 'centre' });
  });

  monthSlots(first).forEach((date, slot) => {
    if (!date) return;
    const [x, y] = [centre(slot), top + MONTH_HEAD + (Math.floor(slot / 7) + 0.5) * cell.height];
    const day = report.statistics.days.find((logged) => logged.date === date);
    if (isInRange(date, report.range)) {
      const look = day ? { fill: pleasureFill(day.pleasure) } : { stroke: PRINT.hairline };
      paper.box(x - width / 2, y - height / 2, width, height, look, height / 5);
    }
    const colour = day && (day.pleasure < DARK_FILL ? PRINT.card : PRINT.ink);
    const variant = Math.min(width, height) > 12 ? 'caption' : 'micro';
    paper.text(`${Number(date.slice(8))}`, x, y, variant, { align: 'centre', colour });
  });
}

const drawLegend: Section = ({ paper, t, mood }, top) => {
  const [left, y, swatch] = [BODY.left + 46, top + 5, 13];
  const levels = steps(-1, 1.1, 0.25);
  const right = left + levels.length * swatch;
  paper.text(mood('axis.pleasure.low'), BODY.left, y, 'caption');
  levels.forEach((level, index) => {
    paper.box(left + index * swatch, y - 4, swatch - 1.5, 8, { fill: pleasureFill(level) }, 2);
  });
  paper.text(mood('axis.pleasure.high'), right + 5, y, 'caption');
  paper.box(right + 56, y - 4, swatch - 1.5, 8, { stroke: PRINT.hairline }, 2);
  paper.text(t('noCheckIn'), right + 72, y, 'caption');
  return y + 4;
};
