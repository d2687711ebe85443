import { settingsFrom, type Settings } from '@pado/core/model/settings';
import { readRows } from './content';
import type { Sql, Writer } from './Database';
import { putRows } from './rows';

export type SettingChanges = { [Name in keyof Settings]?: NonNullable<Settings[Name]> };

export async function readSettings(sql: Sql): Promise<Settings> {
  return settingsFrom(await readRows(sql, 'setting'));
}

export function writeSettings(writer: Writer, changes: SettingChanges): Promise<void> {
  const rows = Object.entries(changes).map(([id, value]) => ({ id, value }));
  return putRows(writer, 'setting', rows);
}
