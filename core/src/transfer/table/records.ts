import Papa from 'papaparse';

export interface Dialect {
  delimiter: string;
  newline: '\n' | '\r';
}

/** One record's cells, or null where a quotation mark is never closed. */
export type CsvRecord = string[] | null;

/**
 * Splits CSV text into records. A stray quotation mark would swallow the rows after it, so such a
 * stretch is read again line by line, and only the line at fault is lost.
 */
export function parseRecords(text: string, dialect: Dialect): CsvRecord[] {
  const records: CsvRecord[] = [];
  let start = 0;
  Papa.parse<string[]>(text, {
    ...dialect,
    step: ({ data, errors, meta }) => {
      if (errors.length === 0) records.push(withoutReturn(data));
      else {
        const lines = text.slice(start, meta.cursor).trimEnd().split(dialect.newline);
        for (const line of lines) records.push(parseLine(line, dialect.delimiter));
      }
      start = meta.cursor;
    },
  });
  return records;
}

export function parseLine(line: string, delimiter: string): CsvRecord {
  const { data, errors } = Papa.parse<string[]>(line.replace(/\r$/, ''), { delimiter });
  return errors.some(({ code }) => code === 'MissingQuotes') ? null : (data[0] ?? []);
}

/** Lines are split at LF, so that a file may mix LF and CRLF. */
function withoutReturn(cells: string[]): string[] {
  const last = cells.at(-1);
  return last?.endsWith('\r') ? [...cells.slice(0, -1), last.slice(0, -1)] : cells;
}
