export type RefusalReason =
  | 'tooLarge'
  | 'empty'
  | 'zipped'
  | 'notUtf8'
  | 'damagedJson'
  | 'newerVersion'
  | 'unknownFormat'
  | 'missingColumn'
  | 'repeatedColumn'
  | 'ambiguousDates'
  | 'oldDaylio';

export type SkipReason =
  | 'missingValue'
  | 'badValue'
  | 'badDate'
  | 'badTime'
  | 'future'
  | 'extraCells'
  | 'unclosedQuote'
  | 'repeatedId';

export interface SkippedRow {
  /** The row as a spreadsheet numbers it, or the place in its JSON list, from 1. */
  row: number;
  reason: SkipReason;
  field: string;
  value: string;
}

const QUOTED_LENGTH = 40;

/** Nothing in the file can be trusted. The app translates the reason. */
export class RefusedFile extends Error {
  readonly reason: RefusalReason;
  readonly value: string;

  constructor(reason: RefusalReason, value = '') {
    super(`The file was refused: ${reason}`);
    this.reason = reason;
    this.value = value;
  }
}

/** Why one row is unreadable. Returned and not thrown, since a file may hold 100,000 of them. */
export class Flaw {
  readonly details: Omit<SkippedRow, 'row'>;

  constructor(reason: SkipReason, field = '', value = '') {
    const quoted = value.length > QUOTED_LENGTH ? `${value.slice(0, QUOTED_LENGTH)}…` : value;
    this.details = { reason: field && !value ? 'missingValue' : reason, field, value: quoted };
  }
}

export type Attempt<Value> = [row: number, result: Value | Flaw];

export function sift<Value>(attempts: Attempt<Value>[]): { kept: Value[]; skipped: SkippedRow[] } {
  const kept: Value[] = [];
  const skipped: SkippedRow[] = [];
  for (const [row, result] of attempts) {
    if (result instanceof Flaw) skipped.push({ row, ...result.details });
    else kept.push(result);
  }
  return { kept, skipped };
}
