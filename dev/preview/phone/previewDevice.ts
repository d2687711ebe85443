import type { SqlDriver } from '../../../frontend/src/device/Sql';
import { adSlot } from '../../../frontend/src/native/adSlot';
import { createFakeDevice, type FakeDevice } from '../../../test/fakes/device';
import { createMemory, type Memory } from '../../../test/fakes/memory';
import { BrowserDateTimeField } from './BrowserDateTimeField';
import { browserFiles } from './browserFiles';
import { SystemBars } from './SystemBars';
import { phoneNumber, storageKeys } from './thisPhone';

const SECOND_PHONE = { platform: 'android', model: 'Galaxy S26' };

function browserMemory(): Memory {
  const languages = navigator.languages.map((tag) => new Intl.Locale(tag).language);
  const saved = JSON.parse(localStorage.getItem(storageKeys.memory) ?? '{}') as Record<
    string,
    object
  >;
  const info = { languages, ...(phoneNumber === '2' && SECOND_PHONE), ...saved.info };
  return createMemory({ ...saved, info }, (name, state) => {
    localStorage.setItem(
      storageKeys.memory,
      JSON.stringify(Object.assign(saved, { [name]: state })),
    );
  });
}

/** The fake phone, with the browser's own abilities wherever it has them. */
export function createPreviewDevice(sqlite: SqlDriver): FakeDevice {
  const memory = browserMemory();
  const device = createFakeDevice(location.origin, sqlite, memory);
  return {
    ...device,
    adSlot,
    DateTimeField: BrowserDateTimeField,
    SystemBars,
    files: { ...device.files, ...browserFiles },
  };
}
