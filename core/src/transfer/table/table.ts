import { min } from 'd3-array';
import { Flaw, RefusedFile, sift, type Attempt } from '../problems';
import { parseLine, parseRecords, type Dialect } from './records';
import { foldKey } from './values';

const DELIMITERS = [',', ';', '\t', '|'];
/** How far into a file its header is looked for, past titles and empty rows. */
const PREAMBLE_LENGTH = 8000;

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  /** A cell by its column's name. A missing column reads as empty. */
  text: (column: string) => string;
  /** Keeps the spaces around a cell's text, unless the file puts one after every separator. */
  untrimmed: (column: string) => string;
}

export interface Table {
  has: (column: string) => boolean;
  /** Refuses the file if it lacks one of these. */
  require: (...columns: string[]) => void;
  rows: Row[];
  /** Rows whose cells cannot be matched with the columns. */
  broken: Attempt<never>[];
}

/** Opens CSV text whose header is the first line with one of `landmarks` among its headings. */
export function openTable(text: string, landmarks: string[]): Table {
  const { headings, dialect, isPadded, rowNumber, end } = findHeader(text, landmarks);
  const indexOf = createColumnFinder(headings);
  const records = parseRecords(text.slice(end), dialect)
    .map((cells, index) => ({ cells, number: rowNumber + 1 + index }))
    .filter(({ cells }) => !cells || !(cells.every(isBlank) || repeats(headings, cells)));
  // A separator at the end of every row is harmless. In one row alone, it has shifted the cells.
  const width = Math.max(headings.length, min(records, ({ cells }) => cells?.length) ?? 0);

  const rows: Row[] = [];
  const broken: Attempt<never>[] = [];
  for (const { cells, number } of records) {
    if (!cells) broken.push([number, new Flaw('unclosedQuote')]);
    else if (cells.length > width || !cells.slice(headings.length).every(isBlank)) {
      broken.push([number, new Flaw('extraCells')]);
    } else {
      const raw = (column: string): string => cells[indexOf(column)] ?? '';
      const trimmed = (column: string): string => raw(column).trim();
      rows.push({ number, text: trimmed, untrimmed: isPadded ? trimmed : raw });
    }
  }

  const has = (column: string): boolean => indexOf(column) >= 0;
  const requireColumns = (...columns: string[]): void => {
    const missing = columns.find((column) => !has(column));
    if (missing) throw new RefusedFile('missingColumn', missing);
  };
  return { has, require: requireColumns, rows, broken };
}

/** Reads each row, and lists those that cannot be read in the file's order. */
export function readRows<Value>(
  { rows, broken }: Table,
  read: (row: Row) => Value | Flaw,
): ReturnType<typeof sift<Value>> {
  const attempts = rows.map((row): Attempt<Value> => [row.number, read(row)]);
  return sift([...attempts, ...broken].sort(([a], [b]) => a - b));
}

interface Header {
  headings: string[];
  dialect: Dialect;
  isPadded: boolean;
  rowNumber: number;
  /** Where the rows begin in the text. */
  end: number;
}

function findHeader(text: string, landmarks: string[]): Header {
  const lines = [...text.slice(0, PREAMBLE_LENGTH).matchAll(/([^\r\n]*)(\r*\n|\r|$)/g)];
  for (const [index, match] of lines.entries()) {
    const [whole, line = '', ending] = match;
    for (const delimiter of DELIMITERS) {
      const headings = parseLine(line, delimiter)?.map(foldKey) ?? [];
      if (headings.filter(Boolean).length < 2) continue;
      if (!landmarks.some((landmark) => headings.includes(foldKey(landmark)))) continue;
      const dialect: Dialect = { delimiter, newline: ending === '\r' ? '\r' : '\n' };
      const isPadded = line.includes(`${delimiter} `);
      return { headings, dialect, isPadded, rowNumber: index + 1, end: match.index + whole.length };
    }
  }
  throw new RefusedFile('unknownFormat');
}

function createColumnFinder(headings: string[]): (column: string) => number {
  const found: Record<string, number> = {};
  const find = (column: string): number => {
    const index = headings.indexOf(foldKey(column));
    if (index === headings.lastIndexOf(foldKey(column))) return index;
    throw new RefusedFile('repeatedColumn', column);
  };
  return (column) => (found[column] ??= find(column));
}

const isBlank = (cell: string): boolean => cell.trim() === '';

const repeats = (headings: string[], cells: string[]): boolean =>
  headings.every((heading, index) => heading === foldKey(cells[index] ?? ''));
