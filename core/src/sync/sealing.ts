import { openEnvelope, sealEnvelope } from './envelope';
import type { KeyRing } from './keyRing';
import { privateFieldsOf, privatePartsOf } from './privateParts';
import type { KnownRow } from './syncRow';

/** The private parts that hold something in clear, with their fields. */
export function filledParts({
  kind,
  fields,
}: Pick<KnownRow, 'kind' | 'fields'>): [part: string, fields: string[]][] {
  return privatePartsOf(kind).filter(([, names]) =>
    names.some((name) => (fields[name] ?? null) !== null),
  );
}

/** The row as it may leave the phone. Locked envelopes pass through byte for byte. */
export function sealRow({ cipher, userId, keys: [ownKey] }: KeyRing, row: KnownRow): KnownRow {
  const sealed = { ...row.sealed };
  for (const [part, names] of filledParts(row)) {
    if (!ownKey) throw new Error('Private fields cannot be sent without a key.');
    const contents = Object.fromEntries(names.map((name) => [name, row.fields[name] ?? null]));
    sealed[part] = sealEnvelope(cipher, ownKey, { userId, kind: row.kind, id: row.id }, contents);
  }
  return withoutPrivateFields({ ...row, sealed });
}

export function withoutPrivateFields(row: KnownRow): KnownRow {
  const privateFields = privateFieldsOf(row.kind);
  if (!privateFields.some((name) => name in row.fields)) return row;
  const publicFields = Object.entries(row.fields).filter(([name]) => !privateFields.includes(name));
  return { ...row, fields: Object.fromEntries(publicFields) };
}

/** Opens what the ring can. The rest stays in `sealed`, so it can be tried again with more keys. */
export function openRow({ cipher, userId, keys }: KeyRing, row: KnownRow): KnownRow {
  const address = { userId, kind: row.kind, id: row.id };
  let { fields, sealed } = row;
  for (const [part, names] of privatePartsOf(row.kind)) {
    const { [part]: envelope, ...others } = sealed;
    const contents = envelope && openEnvelope(cipher, keys, address, envelope);
    // The field names tell a note from a location that was put in its place.
    if (!contents || !names.every((name) => name in contents)) continue;
    fields = { ...fields, ...Object.fromEntries(names.map((name) => [name, contents[name]])) };
    sealed = others;
  }
  return { ...row, fields, sealed };
}
