import type { Locale } from '@pado/core/model/settings';
import type { Session } from '../session/Session';
import { shareFile } from '../transfer/shareFile';
import { gatherReport, type ReportOptions } from './gatherReport';

export async function shareReport(
  session: Session,
  options: ReportOptions,
  locale: Locale,
): Promise<boolean> {
  // The PDF libraries are large and seldom needed, so they stay out of the app's start.
  const { drawReport } = await import('./pdf/drawReport');
  const bytes = await drawReport(
    await gatherReport(session, options),
    locale,
    session.device.files,
  );
  return shareFile(session, `report-${options.range.start}-to-${options.range.end}`, 'pdf', bytes);
}
