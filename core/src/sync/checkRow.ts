import type { z } from 'zod';
import { ROW_BYTES } from './limits';
import { privateFieldsOf } from './privateParts';
import { contentError, isKnownRow, syncRowSchema, type SyncRow } from './syncRow';

export type CheckedRow = { row: SyncRow } | { fault: string };

const offeredRowSchema = syncRowSchema.strict();

/** A server's check of one pushed row. A fault names the field, never its value. */
export function checkRow(offered: unknown): CheckedRow {
  if (JSON.stringify(offered).length > ROW_BYTES) return { fault: `Over ${ROW_BYTES} characters` };
  const { data: row, error } = offeredRowSchema.safeParse(offered);
  if (error) return { fault: describe(error) };
  const fault = contentFault(row);
  return fault ? { fault } : { row };
}

function contentFault(row: SyncRow): string | null {
  if (!isKnownRow(row)) return 'kind: Unknown';
  if (row.deleted) {
    const isBare = Object.keys({ ...row.fields, ...row.sealed }).length === 0;
    return isBare ? null : 'A deleted row carries no content';
  }
  const exposed = privateFieldsOf(row.kind).find((field) => field in row.fields);
  if (exposed) return `${exposed}: Must be sealed`;
  const error = contentError(row);
  return error ? describe(error) : null;
}

function describe({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ').slice(0, 200);
}
