import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { createKeys } from './keys';

const hash = randomBytes(32);
const [first, second] = [1, 2].map((version) => ({ version, key: randomBytes(32) }));
const keys = createKeys({ encryption: [first], hash });

test.each(['', '오늘은 괜찮았어요 🌊'])(
  '%j opens again, and never seals the same twice',
  (text) => {
    expect(keys.open(keys.seal(text, 'row'), 'row')).toBe(text);
    expect(keys.seal(text, 'row')).not.toEqual(keys.seal(text, 'row'));
  },
);

test('a value that was moved or changed does not open', () => {
  const sealed = keys.seal('calm', 'mine');
  expect(() => keys.open(sealed, 'theirs')).toThrow();
  for (const index of sealed.keys()) {
    const changed = Buffer.from(sealed);
    changed[index] ^= 1;
    expect(() => keys.open(changed, 'mine')).toThrow();
  }
});

test("servers halfway through a key change open each other's values", () => {
  const before = createKeys({ encryption: [first, second], hash });
  const after = createKeys({ encryption: [second, first], hash });

  expect(after.open(before.seal('old', 'row'), 'row')).toBe('old');
  expect(before.open(after.seal('new', 'row'), 'row')).toBe('new');
  expect(() => keys.open(after.seal('new', 'row'), 'row')).toThrow('version 2');
});
