// What Hermes lacks. Libraries reach for these as they load, so the entry imports this first.
import 'intl-pluralrules';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

Object.assign(globalThis, { TextDecoder });
