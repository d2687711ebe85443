import type { z } from 'zod';
import type { ErrorCode } from './errors';

export const API_PREFIX = '/api/v1';

/** One route, declared once for the server, the app and the OpenAPI document. */
export interface Contract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  method: 'get' | 'post' | 'delete';
  /** Under `API_PREFIX`, with no parameters. */
  path: string;
  summary: string;
  /** `optional` routes act for the signed-in user when a token is sent. */
  access: 'public' | 'optional' | 'user';
  /** The query of a GET or DELETE, the JSON body of a POST. */
  request: Request;
  response: Response;
  /** Raises the server's small default. */
  maxBodyBytes?: number;
}

export type RequestOf<Route extends Contract> = z.input<Route['request']>;
export type ResponseOf<Route extends Contract> = z.output<Route['response']>;

export type Reply<Data> =
  { success: true; data: Data } | { success: false; error: { code: ErrorCode; message: string } };
