import {
  API_PREFIX,
  type Contract,
  type Reply,
  type RequestOf,
  type ResponseOf,
} from '@pado/core/api/contract';
import axios, { AxiosError } from 'axios';
import type { Device } from '../../device/Device';
import { ApiError, type FailureCode } from './ApiError';

export const TIMEOUT_MS = 15_000;

export interface Api {
  /** Rejects with an `ApiError`. */
  call: <Route extends Contract>(
    route: Route,
    input: RequestOf<Route>,
    timeoutMs?: number,
  ) => Promise<ResponseOf<Route>>;
}

interface Caller {
  token: string;
  signal?: AbortSignal;
  onRefused?: (code: FailureCode) => void;
}

function silenceOf(error: unknown): never {
  const isLate = error instanceof AxiosError && error.code === AxiosError.ETIMEDOUT;
  throw new ApiError(isLate ? 'timeout' : 'unreachable');
}

export function createApi(device: Device, caller?: Caller): Api {
  const http = axios.create({
    baseURL: device.apiUrl + API_PREFIX,
    headers: caller && { Authorization: `Bearer ${caller.token}` },
    signal: caller?.signal,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  return {
    call: async <Route extends Contract>(
      route: Route,
      input: RequestOf<Route>,
      timeout = TIMEOUT_MS,
    ) => {
      if (!device.online.getState()) throw new ApiError('offline');
      const { data: reply } = await http
        .request<Reply<ResponseOf<Route>> | null>({
          method: route.method,
          url: route.path,
          timeout,
          [route.method === 'post' ? 'data' : 'params']: input,
        })
        .catch(silenceOf);
      if (reply?.success) return reply.data;

      // Only Pado's own envelope is believed: a captive portal's 401 must sign nobody out.
      const code = reply?.success === false ? reply.error.code : 'unreachable';
      caller?.onRefused?.(code);
      throw new ApiError(code);
    },
  };
}
