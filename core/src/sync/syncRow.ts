import { z } from 'zod';
import { ROW_SCHEMAS, type RowKind, type RowOf } from '../model/rowKinds';
import { envelopeSchema } from './envelope';
import { privateFieldsOf } from './privateParts';
import { versionSchema } from './version';

const nameSchema = z.string().regex(/^[\w:-]{1,64}$/);

/**
 * A row of any kind. On the wire its private fields are inside `sealed`. A phone moves those it
 * can open back into `fields`, so what stays in `sealed` is locked there.
 */
export const syncRowSchema = z.object({
  kind: nameSchema,
  id: nameSchema,
  ...versionSchema.shape,
  deleted: z.boolean(),
  fields: z.record(z.string(), z.unknown()).default({}),
  sealed: z.record(nameSchema, envelopeSchema).default({}),
});
export type SyncRow = z.infer<typeof syncRowSchema>;

/** A row of a kind that this version of Pado knows. */
export interface KnownRow extends SyncRow {
  kind: RowKind;
}

export function isKnownRow(row: SyncRow): row is KnownRow {
  return Object.hasOwn(ROW_SCHEMAS, row.kind);
}

export function rowKey({ kind, id }: Pick<SyncRow, 'kind' | 'id'>): string {
  return `${kind}/${id}`;
}

/** A live row as the rest of the app sees it, unchecked. Absent private fields read as null. */
export function contentOf({ kind, id, fields }: KnownRow): RowOf<RowKind> {
  const content: Record<string, unknown> = { ...fields, id };
  for (const field of privateFieldsOf(kind)) content[field] ??= null;
  return content as RowOf<RowKind>;
}

/** How a row breaks its kind's model, if it does. */
export function contentError(row: KnownRow): z.ZodError | undefined {
  return row.deleted ? undefined : ROW_SCHEMAS[row.kind].safeParse(contentOf(row)).error;
}
