import { checkRow } from '@pado/core/sync/checkRow';
import { buildKeyRing } from '@pado/core/sync/keyRing';
import { parseRecoveryCode } from '@pado/core/sync/recoveryCode';
import { openRow } from '@pado/core/sync/sealing';
import { expect, test } from 'vitest';
import { createFakeCipher } from '../fakes/cipher';
import sample from './envelope-v1.json';

// The sample was made with node:crypto from the format in docs/security.md. Never regenerate it:
// it stands for what users already have on the server and on paper.

const { userId, recoveryCodes, wrappedKeys, row, privateFields } = sample;
const cipher = createFakeCipher();

test.each(recoveryCodes)('the code %s opens a version 1 row sealed under two keys', (code) => {
  const ring = buildKeyRing({ cipher, userId }, parseRecoveryCode(cipher, code), wrappedKeys);
  expect(openRow(ring, row)).toEqual({
    ...row,
    fields: { ...row.fields, ...privateFields },
    sealed: {},
  });
});

test('the server accepts a version 1 row', () => {
  expect(checkRow(row)).toEqual({ row });
});
