import type { Reply } from '@pado/core/api/contract';
import { ERROR_STATUS } from '@pado/core/api/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isOutage } from '../database/isOutage';
import { describeError } from '../describeError';
import { ApiError } from './ApiError';
import { REQUEST_ID_HEADER } from './logRequests';

/** A missing owner, a taken id, a deadlock: met while an account is being deleted or made. */
const LOST_RACE_CODES = ['23503', '23505', '40P01'];

function toApiError(cause: unknown): ApiError {
  if (cause instanceof ApiError) return cause;
  return isOutage(cause) || LOST_RACE_CODES.includes(describeError(cause).code ?? '')
    ? new ApiError('unavailable', 'The service is unavailable. Try again shortly.', { cause })
    : new ApiError('internal', 'Something went wrong on the server.', { cause });
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { code, message, cause, retryAfterMs } = toApiError(error);
    if (cause) {
      const details = { requestId: response.get(REQUEST_ID_HEADER), error: describeError(cause) };
      logger[code === 'internal' ? 'error' : 'warn'](details, code);
    }
    if (retryAfterMs) response.setHeader('Retry-After', Math.ceil(retryAfterMs / 1000));
    const reply: Reply<never> = { success: false, error: { code, message } };
    response.status(ERROR_STATUS[code]).json(reply);
  };
}
