import { feelingName } from '../../../i18n/moodWords';
import { HEADING_HEIGHT } from './Paper';
import type { Section } from './Section';
import { BODY, pleasureFill } from './style';

const TEXT_LEFT = BODY.left + 132;
const TEXT = { width: BODY.right - TEXT_LEFT, maxLines: 3 };
/** More than three lines can hold, so that a very long note is not measured whole. */
const MEASURED_LENGTH = 600;
const ROW = { shortest: 25, tallest: 38 };

/** Fills what is left of the page with the latest notes. */
export const drawNotes: Section = ({ paper, report, locale, t, format }, top) => {
  if (report.notes.length === 0) return top;
  let y = top + HEADING_HEIGHT + 3;
  let shown = 0;
  for (const entry of report.notes) {
    if (y + ROW.tallest > BODY.bottom + 6) break;
    const when = `${format.date(entry.localDate, 'dayWithYear')} ${format.time(entry)}`;
    const feeling = `${feelingName(locale, entry)} ${format.signed(entry.pleasure)}`;
    const note = entry.note?.trim().slice(0, MEASURED_LENGTH) ?? '';
    paper.dot(BODY.left + 4, y, 4, { fill: pleasureFill(entry.pleasure) });
    paper.text(feeling, BODY.left + 14, y, 'strong', { width: 114 });
    paper.text(when, BODY.left + 14, y + 10.5, 'caption');
    y += Math.max(ROW.shortest, paper.text(note, TEXT_LEFT, y, 'body', TEXT) + 4);
    shown++;
  }
  const remark = t('notesShown', { shown, all: report.notes.length });
  paper.heading(t('notes'), shown < report.notes.length ? remark : '', top);
  return y;
};
