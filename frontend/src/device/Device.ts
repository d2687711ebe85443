import type { ThemeChoice } from '@pado/core/model/settings';
import type { ComponentType } from 'react';
import type { AdSlot } from './AdSlot';
import type { Billing } from './Billing';
import type { Cipher } from './Cipher';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DateTimeField } from './DateTimeField';
import type { Display } from './Display';
import type { Files } from './Files';
import type { Haptics } from './Haptics';
import type { HealthSource } from './HealthSource';
import type { KeyValueStore } from './KeyValueStore';
import type { Links } from './Links';
import type { Locator } from './Locator';
import type { MapTiles } from './MapTiles';
import type { Notifier } from './Notifier';
import type { OwnerCheck } from './OwnerCheck';
import type { Passkeys } from './Passkeys';
import type { PhoneInfo } from './PhoneInfo';
import type { SqlDriver } from './Sql';
import type { Watched } from './Watched';

/** `inactive` is on screen but covered: the app switcher, or a system prompt. */
export type Visibility = 'active' | 'inactive' | 'background';

/** Everything the app needs from outside itself. The entry point builds one and hands it in. */
export interface Device {
  /** The server's origin, without the API prefix. */
  apiUrl: string;
  info: PhoneInfo;
  clock: Clock;
  online: Watched<boolean>;
  visibility: Watched<Visibility>;
  /** The system's text size, where 1 is the default. */
  textScale: Watched<number>;
  /** The platform keystore, for tokens and keys. A failure rejects; it never reads as missing. */
  keystore: KeyValueStore;
  /** Plain storage, for what must be known before sign-in. */
  storage: KeyValueStore;
  sql: SqlDriver;
  cipher: Cipher;
  clipboard: Clipboard;
  haptics: Haptics;
  display: Display;
  links: Links;
  notifier: Notifier;
  locator: Locator;
  health: HealthSource;
  passkeys: Passkeys;
  billing: Billing;
  files: Files;
  ownerCheck: OwnerCheck;
  mapTiles: MapTiles;
  adSlot: AdSlot;
  DateTimeField: DateTimeField;
  /** Keeps the status bar and the system's own controls in step with the app's theme. */
  SystemBars: ComponentType<{ theme: ThemeChoice }>;
}
