import { ROW_KINDS, type RowKind, type RowOf } from '../model/rowKinds';

/**
 * The fields that are encrypted end to end, grouped by the envelope that holds them. A new private
 * field needs a new part: older apps carry a part they do not know, but rewrite those they do.
 */
const PRIVATE_PARTS: { [Kind in RowKind]?: Record<string, (keyof RowOf<Kind> & string)[]> } = {
  entry: { note: ['note'], location: ['lat', 'lng', 'accuracy', 'placeName'] },
  place: { place: ['lat', 'lng', 'category'] },
  situation: { name: ['name'] },
  insight: { text: ['text', 'factors'] },
  recommendation: { reason: ['reason'] },
};

export function privatePartsOf(kind: RowKind): [part: string, fields: string[]][] {
  return Object.entries(PRIVATE_PARTS[kind] ?? {});
}

const PRIVATE_FIELDS = new Map(
  ROW_KINDS.map((kind) => [kind, privatePartsOf(kind).flatMap(([, fields]) => fields)]),
);

export function privateFieldsOf(kind: RowKind): string[] {
  return PRIVATE_FIELDS.get(kind) ?? [];
}
