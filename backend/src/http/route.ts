import type { Contract } from '@pado/core/api/contract';
import type { RequestHandler } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { authenticate, type User } from '../services/auth/sessions.service';
import { JsonText } from './JsonText';
import { inputReader } from './readInput';

interface UserByAccess {
  public: null;
  optional: User | null;
  user: User;
}

export type InputOf<Declared extends Contract> = z.output<Declared['request']>;
type ResultOf<Declared extends Contract> = z.input<Declared['response']>;

interface Call<Declared extends Contract> {
  input: InputOf<Declared>;
  user: UserByAccess[Declared['access']];
  ip: string;
}

export interface Route {
  contract: Contract;
  bind: (dependencies: Dependencies) => RequestHandler;
}

/** Serves a contract: checks the token, then the input, and wraps what `handle` returns. */
export function route<Declared extends Contract>(
  contract: Declared,
  handle: (
    dependencies: Dependencies,
    call: Call<Declared>,
  ) => Promise<ResultOf<Declared> | JsonText>,
): Route {
  const readInput = inputReader(contract);
  return {
    contract,
    bind: (dependencies) => async (request, response) => {
      const { authorization } = request.headers;
      const needsUser =
        contract.access === 'user' || (contract.access === 'optional' && authorization);
      const ip = request.ip ?? '';
      const user = needsUser ? await authenticate(dependencies, authorization) : null;
      const input = await readInput(request, response);
      const data = await handle(dependencies, { input, user, ip } as Call<Declared>);
      const json = data instanceof JsonText ? data.text : JSON.stringify(data);
      response.setHeader('Content-Type', 'application/json; charset=utf-8');
      response.end(`{"success":true,"data":${json}}`);
    },
  };
}
