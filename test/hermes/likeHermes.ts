// Takes from Node what the phone's Hermes cannot be relied on to have, then loads what the app does.

import 'node:http'; // It uses `toSorted` as it loads.

const TypedArray = Object.getPrototypeOf(Uint8Array);
const IteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const ABSENT: [object, string[]][] = [
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [TypedArray.prototype, ['toSorted']],
  [IteratorPrototype, Object.getOwnPropertyNames(IteratorPrototype)],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
];

for (const [holder, names] of ABSENT) {
  for (const name of names) Reflect.deleteProperty(holder, name);
}

/** The tests' servers and PDF reader share the process, and they alone keep `structuredClone`. */
const OFF_THE_PHONE = /[\\/](openai|unpdf|fakes)[\\/]/;
const clone = structuredClone;
Object.defineProperty(globalThis, 'structuredClone', {
  get: () => {
    const [, , caller = ''] = String(new Error().stack).split('\n');
    return OFF_THE_PHONE.test(caller) ? clone : undefined;
  },
});

// This replaces `TextDecoder`, which cannot go sooner: on Node the polyfill is built on it.
await import('../../frontend/src/native/polyfills/builtIns');
