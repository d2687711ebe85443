import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device, Visibility } from '../../frontend/src/device/Device';
import type { PhoneInfo } from '../../frontend/src/device/PhoneInfo';
import type { SqlDriver } from '../../frontend/src/device/Sql';
import { createFakeBilling, type FakeBilling } from './billing';
import { browserPasskeys } from './browserPasskeys';
import { createFakeCipher } from './cipher';
import { createFakeClipboard, type FakeClipboard } from './clipboard';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeDisk, type FakeDisk } from './disk';
import { createFakeDisplay, type FakeDisplay } from './display';
import { createFakeFiles, type FakeFiles } from './files';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeHealth, type FakeHealth } from './health';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './keyValueStore';
import { createFakeLinks, type FakeLinks } from './links';
import { createFakeLocator, type FakeLocator } from './locator';
import { createFakeMapTiles } from './mapTiles';
import type { Memory } from './memory';
import { createFakeNotifier, type FakeNotifier } from './notifier';
import { createFakeOwnerCheck, type FakeOwnerCheck } from './ownerCheck';

export interface FakeDevice extends Device {
  clock: FakeClock;
  online: StoreApi<boolean>;
  visibility: StoreApi<Visibility>;
  textScale: StoreApi<number>;
  keystore: FakeKeyValueStore;
  storage: FakeKeyValueStore;
  sql: FakeDisk;
  clipboard: FakeClipboard;
  haptics: FakeHaptics;
  display: FakeDisplay;
  notifier: FakeNotifier;
  health: FakeHealth;
  links: FakeLinks;

  locator: FakeLocator;

  billing: FakeBilling;
  files: FakeFiles;
  ownerCheck: FakeOwnerCheck;
}

const SOME_PHONE: PhoneInfo = {
  platform: 'ios',
  model: 'iPhone 17',
  appVersion: '1.0.0',
  languages: ['en'],
  region: 'KR',
};

/** A whole phone. Making another from the same memory and SQLite is a restart. */
export function createFakeDevice(apiUrl: string, sqlite: SqlDriver, memory: Memory): FakeDevice {
  const info = memory('info', SOME_PHONE).getState();
  const clock = createFakeClock(memory);
  const online = memory('online', true);
  return {
    apiUrl,
    info,
    clock,
    online,
    visibility: createStore<Visibility>(() => 'active'),
    textScale: memory('textScale', 1),
    keystore: createFakeKeyValueStore(memory, 'keystore'),
    storage: createFakeKeyValueStore(memory, 'storage'),
    sql: createFakeDisk(memory, sqlite),
    display: createFakeDisplay(),
    cipher: createFakeCipher(),
    clipboard: createFakeClipboard(memory),
    haptics: createFakeHaptics(),
    notifier: createFakeNotifier(memory, clock),
    health: createFakeHealth(memory, clock),
    links: createFakeLinks(memory),
    mapTiles: createFakeMapTiles(),
    locator: createFakeLocator(memory),

    passkeys: browserPasskeys,

    billing: createFakeBilling(memory, { apiUrl, info, online }),
    adSlot: { Banner: () => null },
    DateTimeField: () => null,
    SystemBars: () => null,
    files: createFakeFiles(),
    ownerCheck: createFakeOwnerCheck(memory),
  };
}
