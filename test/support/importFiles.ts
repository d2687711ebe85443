import { rateEntries } from '@pado/core/transfer/readImport';
import { shareExport } from '../../frontend/src/services/transfer/exporting';
import { chooseImport, saveImport } from '../../frontend/src/services/transfer/importing';
import type { TestPhone } from './phone';

/** A made-up diary, with one renamed mood, one activity that is not built in and one bad row. */
export const DAYLIO_CSV = `\ufefffull_date,date,weekday,time,mood,activities,note_title,note
2024-04-14,April 14,Sunday,9:15 PM,rad,"pottery | cafe","First firing","The bowl survived"
2024-04-12,April 12,Friday,8:40 AM,frazzled,"commute | work","",""
2024-04-31,April 31,Wednesday,1:05 PM,meh,"work","",""
2023-11-02,November 2,Thursday,12:20 AM,good,"Pottery","","느린 밤<br>=1+1"`;

export async function exportFrom(phone: TestPhone, format: 'json' | 'csv') {
  await shareExport(phone.session, format);
  return phone.device.files.temporary.pop().bytes;
}

/** Chooses and saves a file as the Import screen does. */
export async function importInto(phone: TestPhone, content: string | Uint8Array, options = {}) {
  phone.device.files.offer('diary', Buffer.from(content));
  const { file, counts } = await chooseImport(phone.session);
  const archive = rateEntries(file, new Map([['frazzled', -0.4]]));
  return { counts, added: await saveImport(phone.session, archive, options) };
}
