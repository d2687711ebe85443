import { API_PREFIX } from '@pado/core/api/contract';
import { json, Router } from 'express';
import { z } from 'zod';

const SLOW_MS = 3000;

const stateSchema = z.object({ mode: z.enum(['working', 'slow', 'failing']) });
export type SyncFaultState = z.infer<typeof stateSchema>;

/** Sits in front of the server, and delays or fails sync requests when the panel says so. */
export function syncFaults(): Router {
  let state: SyncFaultState = { mode: 'working' };
  return Router()
    .get('/dev/sync', (_request, response) => {
      response.json(state);
    })
    .post('/dev/sync', json(), (request, response) => {
      response.json((state = stateSchema.parse(request.body)));
    })
    .use(`${API_PREFIX}/sync`, (_request, response, next) => {
      if (state.mode === 'failing') response.sendStatus(503);
      else if (state.mode === 'slow') setTimeout(next, SLOW_MS);
      else next();
    });
}
