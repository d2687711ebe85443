import { ROW_KINDS, type RowKind, type RowOf } from '@pado/core/model/rowKinds';
import { putRows } from '../../frontend/src/database/rows';
import { writeSettings, type SettingChanges } from '../../frontend/src/database/settings';
import type { Session } from '../../frontend/src/services/session/Session';
import { liveInSeoul, type HistorySize } from './liveInSeoul';
import { pastActions } from './pastActions';

export type SeedRows = { [Kind in RowKind]?: RowOf<Kind>[] };

export interface Seed {
  settings?: SettingChanges;
  history?: HistorySize & { withActions?: boolean };
  rows?: SeedRows;
}

/** Writes through the app's own database code, so the rows sync like any others. */
export async function seedAccount(
  session: Session,
  { settings, history, rows }: Seed,
): Promise<void> {
  const locale = settings?.locale ?? session.preferences.getState().locale;
  const lived: SeedRows = history ? liveInSeoul(history, session.device.clock.now(), locale) : {};
  if (history?.withActions) lived.recommendation = pastActions(lived.entry ?? []);
  await session.db.write(async (writer) => {
    await writeSettings(writer, settings ?? {});
    for (const kind of ROW_KINDS) {
      await putRows(writer, kind, [...(lived[kind] ?? []), ...(rows?.[kind] ?? [])]);
    }
  });
}
