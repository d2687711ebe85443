import { max } from 'd3-array';
import { addDays, localDateSchema, type LocalDate } from '../../time/localTime';
import { RefusedFile } from '../problems';

const ORDERS = ['ymd', 'dmy', 'mdy'] as const;
type Order = (typeof ORDERS)[number];

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NAME = new RegExp(`(?:^|[^a-z])(${MONTHS.join('|')})`);
/** A spreadsheet that loses a date's format shows the days since this one. */
const SPREADSHEET_EPOCH = '1899-12-30';

export interface DateText {
  date: string;
  /** The day of the month, where another cell of the row gives it away. */
  day?: number;
}

/**
 * A reader for one column of dates. `03/04/2021` is settled by the column as a whole, and a column
 * that reads equally well in two ways refuses the file.
 */
export function createDateReader(column: DateText[]): (text: string) => LocalDate | null {
  const unclear = column.filter(({ date }) => !/^\d{4}/.test(date));
  const readings = ORDERS.map((order) => {
    const dates = unclear.map(({ date }) => readDate(date, order));
    const agreeing = dates.filter((date, index) => Number(date?.slice(8)) === unclear[index]?.day);
    return { order, dates, score: dates.filter(Boolean).length + agreeing.length };
  });
  const topScore = max(readings, ({ score }) => score);
  const [best, ...rivals] = readings.filter(({ score }) => score === topScore);
  const disputed = unclear.find((_, row) =>
    rivals.some(({ dates }) => dates[row] !== best?.dates[row]),
  );
  if (disputed || !best) throw new RefusedFile('ambiguousDates', disputed?.date);
  return (text) => readDate(text, best.order);
}

function readDate(text: string, order: Order): LocalDate | null {
  const date = /^\d{5}$/.test(text)
    ? addDays(SPREADSHEET_EPOCH, Number(text))
    : assemble(partsOf(text, order));
  return date > '1970-01-01' && localDateSchema.safeParse(date).success ? date : null;
}

type Parts = [year?: string, month?: string, day?: string];

function partsOf(text: string, order: Order): Parts {
  const numbers = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').match(/\d+/g) ?? [];
  const [first = '', second, third = ''] = numbers;
  const isYearFirst = first.length === 4;

  if (numbers.length === 2) {
    const month = String(MONTHS.indexOf(MONTH_NAME.exec(text.toLowerCase())?.[1] ?? '') + 1);
    return isYearFirst ? [first, month, second] : [second, month, first];
  }
  if (numbers.length !== 3) return [];
  if (isYearFirst || order === 'ymd') return [first, second, third];
  if (order === 'dmy') return [third, second, first];
  // Nowhere are dates written month first with full stops.
  return text.includes('.') ? [] : [third, first, second];
}

function assemble([year = '', month = '', day = '']: Parts): string {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
