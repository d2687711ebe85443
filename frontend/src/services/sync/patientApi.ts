import { failureCodeOf } from '../api/ApiError';
import { TIMEOUT_MS, type Api } from '../api/createApi';
import { perSession } from '../session/perSession';

/** The server waits no longer for a request. */
const LONGEST_TIMEOUT_MS = 60_000;

/** Waits longer after each timeout, or a full page would never cross a throttled connection. */
export const patientApiOf = perSession(({ api }): Api => {
  let timeoutMs = TIMEOUT_MS;
  return {
    call: (route, input) =>
      api.call(route, input, timeoutMs).catch((error: unknown) => {
        const isLate = failureCodeOf(error) === 'timeout';
        if (isLate) timeoutMs = Math.min(2 * timeoutMs, LONGEST_TIMEOUT_MS);
        throw error;
      }),
  };
});
