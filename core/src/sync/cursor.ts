import { z } from 'zod';

/** What a cursor holds. Only servers look inside; to a phone it is opaque text. */
export interface Cursor {
  /** How far the phone has read in the user's sequence of changes. */
  position: number;
  /** From the newest push at the time. A server restored from before that push lacks it. */
  token: string;
}

export const cursorSchema = z
  .string()
  .regex(/^[1-9]\d{0,14}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'Not a cursor from /sync/pull');

export function formatCursor({ position, token }: Cursor): string {
  return `${position}_${token}`;
}

export function parseCursor(text: string): Cursor {
  const [position, token = ''] = text.split('_');
  return { position: Number(position), token };
}
