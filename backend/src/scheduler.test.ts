import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/support/server';
import { jobs } from './jobs';
import { runJobs } from './scheduler';

const logged = [];
const logger = pino({ level: 'error' }, { write: (line) => logged.push(JSON.parse(line)) });
const { dependencies, close } = await startTestServer({ logger });
afterAll(close);

test('a job that one server is running is skipped by another', async () => {
  const ranOn = [];
  await runJobs(dependencies, {
    async sweep() {
      ranOn.push('first');
      await runJobs(dependencies, { sweep: async () => ranOn.push('second') });
    },
  });
  expect(ranOn).toEqual(['first']);
});

test('a failing job is logged, and the rest still run', async () => {
  let finished = false;
  await runJobs(dependencies, {
    broken: () => Promise.reject(new Error('Out of order.')),
    ...jobs,
    last: async () => (finished = true),
  });
  expect(logged).toMatchObject([{ job: 'broken' }]);
  expect(finished).toBe(true);
});
