import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** One line a request. It holds no query, body, header, user or IP address. */
export function logRequests(logger: Logger): RequestHandler {
  return ({ method, originalUrl }, response, next) => {
    const start = performance.now();
    const requestId = randomUUID();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.once('finish', () => {
      const [path] = originalUrl.split('?', 1);
      const ms = Math.round(performance.now() - start);
      logger.info({ requestId, method, path, status: response.statusCode, ms }, 'request');
    });
    next();
  };
}
