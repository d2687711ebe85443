import { TextDecoder as NodeTextDecoder } from 'node:util';
import { expect, it } from 'vitest';

it('runs without the built-ins that Hermes lacks', () => {
  expect(() => structuredClone({})).toThrow(TypeError);
  expect(() => [2, 1].toSorted()).toThrow(TypeError);
  expect(() => new Intl.Segmenter()).toThrow(TypeError);
});

it('has plural rules from the polyfill, in which Korean has no singular', () => {
  expect(Intl.PluralRules.polyfill).toBe(true);
  expect(new Intl.PluralRules('en').select(1)).toBe('one');
  expect(new Intl.PluralRules('ko').select(1)).toBe('other');
});

it('decodes what fonts and imported files hold, and refuses broken UTF-8', () => {
  const decode = (label, bytes, options) =>
    new TextDecoder(label, options).decode(Uint8Array.from(bytes));
  expect(TextDecoder).not.toBe(NodeTextDecoder);
  expect(decode('ascii', [0x50, 0x61])).toBe('Pa');
  expect(decode('utf-16be', [0xd3, 0x0c, 0xb3, 0xc4])).toBe('파도');
  expect(() => decode('utf-8', [0xc6, 0xc4], { fatal: true })).toThrow(TypeError);
});
