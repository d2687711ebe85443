import type { ErrorCode } from '@pado/core/api/errors';

/** The server's refusals, and the three ways of not hearing from it. */
export type FailureCode = ErrorCode | 'offline' | 'timeout' | 'unreachable';

export class ApiError extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode) {
    super(code);
    this.code = code;
  }
}

export function failureCodeOf(error: unknown): FailureCode | null {
  return error instanceof ApiError ? error.code : null;
}
