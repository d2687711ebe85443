import { PAGE_BYTES, PAGE_ROWS } from './limits';

/** As many of the first rows as travel together. Never empty unless `rows` is. */
export function pageOf<Row>(rows: Row[]): Row[] {
  const page: Row[] = [];
  let size = 0;
  for (const row of rows) {
    if (page.length === PAGE_ROWS || size >= PAGE_BYTES) break;
    page.push(row);
    size += JSON.stringify(row).length;
  }
  return page;
}
