import type { Settings } from '@pado/core/model/settings';
import { writeSettings, type SettingChanges } from '../../database/settings';
import type { Session } from '../session/Session';

export function saveSettings({ db }: Session, changes: SettingChanges): Promise<void> {
  return db.write((writer) => writeSettings(writer, changes));
}

/** The account's language and theme become this phone's, wherever they were chosen. */
export function followAccountAppearance({ settings, preferences, onEnd }: Session): void {
  function follow({ locale, theme }: Settings): void {
    const current = preferences.getState();
    if (locale && locale !== current.locale) void preferences.change({ locale });
    if (theme && theme !== current.theme) void preferences.change({ theme });
  }
  follow(settings.getState());
  onEnd(settings.subscribe(follow));
}
