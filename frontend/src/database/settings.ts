import { settingsSchema, type Settings } from '@pado/core/model/settings';
import { readRows } from './content';
import type { Sql, Writer } from './Database';
import { putRows } from './rows';

export type SettingChanges = { [Name in keyof Settings]?: NonNullable<Settings[Name]> };

export async function readSettings(sql: Sql): Promise<Settings> {
  const rows = await readRows(sql, 'setting');
  // A value that only a newer version of the app understands reads as the default.
  const understood = rows.filter(
    (row) => settingsSchema.safeParse({ [row.id]: row.value }).success,
  );
  return settingsSchema.parse(Object.fromEntries(understood.map((row) => [row.id, row.value])));
}

export function writeSettings(writer: Writer, changes: SettingChanges): Promise<void> {
  const rows = Object.entries(changes).map(([id, value]) => ({ id, value }));
  return putRows(writer, 'setting', rows);
}
