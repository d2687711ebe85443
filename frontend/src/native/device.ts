import type { Device } from '../device/Device';
import { adSlot } from './adSlot';
import { billing } from './billing';
import { cipher } from './cipher';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { DateTimeField } from './DateTimeField';
import { display } from './display';
import { files } from './files';
import { haptics } from './haptics';
import { health } from './health';
import { info } from './info';
import { keystore } from './keystore';
import { links } from './links';
import { locator } from './locator';
import { mapTiles } from './mapTiles';
import { createNotifier } from './notifier';
import { online } from './online';
import { ownerCheck } from './ownerCheck';
import { passkeys } from './passkeys';
import { sql } from './sql';
import { storage } from './storage';
import { SystemBars } from './SystemBars';
import { textScale } from './textScale';
import { visibility } from './visibility';

export function createDevice(apiUrl: string): Device {
  return {
    apiUrl,
    info,
    clock,
    online,
    visibility,
    textScale,
    keystore,
    storage,
    sql,
    cipher,
    clipboard,
    haptics,
    display,
    links,
    notifier: createNotifier(storage, clock),
    locator,
    health,
    passkeys,
    billing,
    files,
    ownerCheck,
    mapTiles,
    adSlot,
    DateTimeField,
    SystemBars,
  };
}
