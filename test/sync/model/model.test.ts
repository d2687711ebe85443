import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';
import { realSyncServer } from '../servers';
import { ACTIONS } from './actions';
import { runSeed } from './runSeed';

const SEEDS = 6;

const server = await startTestServer();
afterAll(server.close);

test('three phones converge through every kind of trouble, and lose nothing', async () => {
  const happened = [];
  for (let seed = 1; seed <= SEEDS; seed++) {
    happened.push(...(await runSeed(seed, await realSyncServer(server), server.clock)));
  }
  expect(new Set(happened)).toEqual(new Set(Object.keys(ACTIONS)));
}, 120_000);
