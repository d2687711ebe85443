import { anEntry } from '../support/entries';

/** An entry as a phone sends it. `fields` and the rest override the defaults. */
export function aWireEntry({ fields = {}, ...row } = {}) {
  const { id, note, lat, lng, accuracy, placeName, ...publicFields } = anEntry();
  return {
    kind: 'entry',
    id,
    updatedAt: 1000,
    installId: 'phone-a',
    lineage: {},
    deleted: false,
    fields: { ...publicFields, ...fields },
    sealed: {},
    ...row,
  };
}

export function aWireRow(kind, id, fields, rest = {}) {
  return { ...aWireEntry(), kind, id, fields, ...rest };
}

export function tombstoneOf(row, rest = {}) {
  return { ...row, updatedAt: row.updatedAt + 1, deleted: true, fields: {}, sealed: {}, ...rest };
}
