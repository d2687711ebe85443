import { EXPORT_FORMAT, EXPORT_VERSION, type Archive } from './archive';
import { exportEntries } from './exportedEntry';

/** Pado's JSON export, with one record a line so that it can be read and searched as text. */
export function writeExport(archive: Archive): string {
  const lists = {
    entries: exportEntries(archive),
    healthDays: archive.healthDays.map(({ date, steps, sleepHours }) => ({
      date,
      steps,
      sleepHours,
    })),
    situations: archive.situations.map(({ id, name, hidden }) => ({ id, name, hidden })),
    places: archive.places.map(({ id, lat, lng, category }) => ({ id, lat, lng, category })),
  };
  const members = Object.entries(lists).map(
    ([name, rows]) => `"${name}":[${rows.map((row) => `\n${JSON.stringify(row)}`).join(',')}\n]`,
  );
  return `{"format":"${EXPORT_FORMAT}","version":${EXPORT_VERSION},\n${members.join(',\n')}}\n`;
}
