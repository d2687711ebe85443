import type { ErrorCode } from '@pado/core/api/errors';

/** A refusal. The caller sees the code and the message; a `cause` is only logged. */
export class ApiError extends Error {
  readonly retryAfterMs?: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterMs?: number } = {},
  ) {
    super(message, options);
    this.retryAfterMs = options.retryAfterMs;
  }
}
