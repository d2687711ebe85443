import { PAGE_BYTES, PAGE_ROWS } from './limits';
import type { SyncRow } from './syncRow';

/** As many of the first items as travel together, and always at least one. */
export function pageOf<Item, Row extends SyncRow>(
  items: Item[],
  toRow: (item: Item) => Row,
): Row[] {
  const page: Row[] = [];
  let size = 0;
  for (const item of items) {
    if (page.length === PAGE_ROWS || size >= PAGE_BYTES) break;
    const row = toRow(item);
    page.push(row);
    size += JSON.stringify(row).length;
  }
  return page;
}
