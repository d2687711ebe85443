import { describeError } from '../describeError';

/** Socket errors, and PostgreSQL's classes for connections, resources and shutdowns. */
const OUTAGE_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|(08|53|57)...)$/;
/** The driver's own connection errors have no code. */
const OUTAGE_MESSAGE = /^Connection terminated|when trying to connect$|is not queryable$/;

/** Whether the database was out of reach, so that the same request may work later. */
export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = describeError(error);
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}
