import { promisify } from 'node:util';
import type { Contract } from '@pado/core/api/contract';
import { json, type Request, type Response } from 'express';
import type { z } from 'zod';
import { ApiError } from './ApiError';

export const DEFAULT_MAX_BODY_BYTES = 32 * 1024;
const MAX_DEPTH = 16;
const MAX_KEYS = 64;
const MAX_ISSUES_SHOWN = 3;
const MAX_ISSUE_LENGTH = 160;

/** Refuses what no schema thinks of: PostgreSQL cannot store NUL, and depth overflows the stack. */
function checkShape(value: unknown, depth = 0): void {
  if (typeof value === 'string' && value.includes('\0')) {
    throw new ApiError('invalid_request', 'Text may not contain the NUL character.');
  }
  if (typeof value !== 'object' || value === null) return;
  if (depth === MAX_DEPTH) {
    throw new ApiError('invalid_request', `JSON may be nested ${MAX_DEPTH} levels deep at most.`);
  }
  // A schema describes every bad key, and 100,000 of them would hold up all other requests.
  if (!Array.isArray(value) && Object.keys(value).length > MAX_KEYS) {
    throw new ApiError('invalid_request', `An object may have ${MAX_KEYS} keys at most.`);
  }
  const parts = Array.isArray(value) ? [value] : [Object.keys(value), Object.values(value)];
  for (const part of parts) for (const child of part) checkShape(child, depth + 1);
}

function describeIssues({ issues }: z.ZodError): string {
  return issues
    .slice(0, MAX_ISSUES_SHOWN)
    .map(({ path, message }) => `${path.join('.') || 'request'}: ${message}`)
    .map((issue) => issue.slice(0, MAX_ISSUE_LENGTH))
    .join('; ');
}

/** Reads a request's query or body, and gives it back as the contract's schema parses it. */
export function inputReader(
  contract: Contract,
): (request: Request, response: Response) => Promise<unknown> {
  const limit = contract.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;
  const parseJson = promisify(json({ limit }));

  async function readBody(request: Request, response: Response): Promise<unknown> {
    await parseJson(request, response).catch((error: { status?: number }) => {
      throw error.status === 413
        ? new ApiError('too_large', `The body may be ${limit} bytes at most.`)
        : new ApiError('invalid_request', 'The body must be a JSON object in UTF-8.');
    });
    if (request.body === undefined && Number(request.headers['content-length']) > 0) {
      throw new ApiError('invalid_request', 'The Content-Type must be application/json.');
    }
    return request.body ?? {};
  }

  return async (request, response) => {
    const raw = contract.method === 'post' ? await readBody(request, response) : request.query;
    checkShape(raw);
    const { data, error } = contract.request.safeParse(raw);
    if (error) throw new ApiError('invalid_request', describeIssues(error));
    return data;
  };
}
