import { DAY_MS, MINUTE_MS } from '../time/localTime';

const MEGABYTE = 1024 * 1024;

/** A push or a pulled page ends at this many rows, or with the row that passes this size. */
export const PAGE_ROWS = 500;
export const PAGE_BYTES = MEGABYTE;

/** Room for the longest imported note once it is sealed. */
export const ROW_BYTES = MEGABYTE;
export const PUSH_BODY_BYTES = 4 * MEGABYTE;

export const CLOCK_LEAD_MS = 5 * MINUTE_MS;
export const PURGE_AFTER_MS = 30 * DAY_MS;
