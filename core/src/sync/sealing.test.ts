import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFakeCipher } from '../../../test/fakes/cipher';
import { aWireEntry } from '../../../test/sync/wireRows';
import { STORED_NOTE_LIMIT } from '../model/entry';
import { checkRow } from './checkRow';
import { buildKeyRing, linkKeys } from './keyRing';
import { createSecret } from './recoveryCode';
import { openRow, sealRow } from './sealing';

const owner = { cipher: createFakeCipher(), userId: 'me' };
const newRing = () => buildKeyRing(owner, createSecret(owner.cipher), []);
const ring = newRing();
const row = aWireEntry({
  fields: { note: '비밀', lat: 37.5, lng: 127, accuracy: null, placeName: 'home' },
});
const sent = sealRow(ring, row);

test('any text survives sealing, broken surrogates included', () => {
  const unit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit }), (note) => {
      const withNote = aWireEntry({ fields: { note } });
      expect(openRow(ring, sealRow(ring, withNote))).toEqual(withNote);
    }),
  );
});

test('a sealed row has no private field, and a fresh nonce each time', () => {
  expect(checkRow(sent)).toEqual({ row: sent });
  expect(sealRow(ring, row).sealed.note).not.toBe(sent.sealed.note);
  expect(openRow(ring, sent)).toEqual(row);
});

test('the longest note that can be stored fits in a row', () => {
  const longest = aWireEntry({ fields: { note: '\u0001'.repeat(STORED_NOTE_LIMIT) } });
  expect(checkRow(sealRow(ring, longest))).not.toHaveProperty('fault');
});

test('without a key nothing private is sent', () => {
  expect(() => sealRow({ ...ring, keys: [] }, row)).toThrow();
});

const withNote = (note) => ({ ...sent, sealed: { note } });

test.each([
  ['under another key', newRing(), sent],
  ['in another account', { ...ring, userId: 'you' }, sent],
  ['on another row', ring, { ...sent, id: 'other' }],
  ['in the place of another part', ring, withNote(sent.sealed.location)],
  ['that is cut short', ring, withNote(sent.sealed.note.slice(0, -4))],
  ['in a later format', ring, withNote(sent.sealed.note.replace('v1', 'v2'))],
])('an envelope %s is locked, and is sent on unchanged', (_where, reader, received) => {
  const opened = openRow(reader, received);
  expect(opened).toEqual(received);
  expect(sealRow(reader, opened)).toEqual(received);
});

test('linked keys open each other along a chain, from either end', () => {
  const [a, b, c, stranger] = [1, 2, 3, 4].map(() => newRing().keys[0]);
  const links = [...linkKeys(owner, b, c), ...linkKeys(owner, a, b)];
  expect(buildKeyRing(owner, a.secret, links).keys).toEqual([a, b, c]);
  expect(buildKeyRing(owner, c.secret, links).keys).toEqual([c, b, a]);
  expect(buildKeyRing(owner, stranger.secret, links).keys).toEqual([stranger]);
});
