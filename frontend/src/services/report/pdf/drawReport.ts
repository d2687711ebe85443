import { PDFDocument } from '@cantoo/pdf-lib';
import type { Locale } from '@pado/core/model/settings';
import type { Files } from '../../../device/Files';
import { formatFor } from '../../../i18n/format';
import { translatorFor } from '../../../i18n/translate';
import type { Report } from '../gatherReport';
import { drawCalendar } from './calendar';
import { drawFooter, drawTitle } from './frame';
import { drawNotes } from './notes';
import { Paper } from './Paper';
import { drawStatistics, drawSurroundings } from './statistics';
import { BODY, PAGE } from './style';
import { drawSummary } from './summary';
import { drawTrend } from './trend';
import { drawTriggers } from './triggers';
import { embedTypeface } from './typeface';

const OVERVIEW = [drawTitle, drawSummary, drawTrend, drawCalendar, drawStatistics];
const DETAILS = [drawTriggers, drawSurroundings, drawNotes];
const SECTION_GAP = 19;

/** The first page stands by itself. A second follows when there are triggers, places or notes. */
export async function drawReport(
  report: Report,
  locale: Locale,
  { readFont }: Pick<Files, 'readFont'>,
): Promise<Uint8Array> {
  const t = translatorFor(locale, 'sharedReport');
  const format = formatFor(locale);
  const pdf = await PDFDocument.create();
  pdf.setTitle(`${t('title')}, ${format.range(report.range, 'dayWithYear')}`);
  pdf.setCreator('Pado');
  pdf.setLanguage(locale);
  const typefaces = {
    regular: await embedTypeface(pdf, await readFont('Pretendard-Regular')),
    semibold: await embedTypeface(pdf, await readFont('Pretendard-SemiBold')),
  };

  const details = [report.triggers, report.places, report.notes];
  const pages = details.some((list) => list.length > 0) ? [OVERVIEW, DETAILS] : [OVERVIEW];
  pages.forEach((sections, index) => {
    const paper = new Paper(pdf.addPage([PAGE.width, PAGE.height]), typefaces);
    const context = { paper, report, locale, t, format, mood: translatorFor(locale, 'mood') };
    let top = BODY.top;
    for (const draw of sections) {
      const bottom = draw(context, top);
      if (bottom > top) top = bottom + SECTION_GAP;
    }
    drawFooter(context, index + 1, pages.length);
  });
  return pdf.save();
}
