import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFakeCipher } from '../../../test/fakes/cipher';
import { formatRecoveryCode, parseRecoveryCode } from './recoveryCode';

const cipher = createFakeCipher();
const CODE = 'Z1E3-A8X0-E3RE-1K3T-7P6T-P6V3-E0NX-NMT9';

test('every secret comes back from its code', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), (secret) => {
      const code = formatRecoveryCode(cipher, secret);
      expect(code).toMatch(/^(\w{4}-){7}\w{4}$/);
      expect(parseRecoveryCode(cipher, code)).toEqual(secret);
    }),
  );
});

test.each([
  ['in lower case', CODE.toLowerCase()],
  ['without dashes', CODE.replaceAll('-', '')],
  ['over several lines', `\ufeff ${CODE.replaceAll('-', ' \r\n')}\n`],
  ['with a note app’s long dashes', CODE.replaceAll('-', '–')],
  ['with O for 0 and l for 1', CODE.replaceAll('0', 'O').replaceAll('1', 'l')],
  ['in full-width letters', CODE.replace('Z', 'Ｚ')],
])('reads a code typed %s', (_how, typed) => {
  expect(formatRecoveryCode(cipher, parseRecoveryCode(cipher, typed))).toBe(CODE);
});

test('notices any one wrong character', () => {
  const plain = CODE.replaceAll('-', '');
  const slips = [...plain].flatMap((right, at) =>
    [...'0123456789ABCDEFGHJKMNPQRSTUVWXYZ']
      .filter((wrong) => wrong !== right)
      .map((wrong) => plain.slice(0, at) + wrong + plain.slice(at + 1)),
  );
  expect(slips.filter((typed) => parseRecoveryCode(cipher, typed))).toEqual([]);
});

test.each(['', CODE.slice(1), `${CODE}A`, '복'.repeat(32)])('refuses “%s”', (typed) => {
  expect(parseRecoveryCode(cipher, typed)).toBeNull();
});
