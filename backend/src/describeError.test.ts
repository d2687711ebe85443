import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/support/server';
import { describeError } from './describeError';

const { dependencies, close } = await startTestServer();
afterAll(close);

test.each([
  ['a failed query', () => dependencies.db.execute(sql`select ${'my secret'} from nowhere`)],
  ['a refused value', () => dependencies.db.execute(sql`select ${'my secret'}::uuid`)],
  [
    'a refused recipient',
    () => Promise.reject(Object.assign(new Error('550 my secret'), { responseCode: 550 })),
  ],
  ['unreadable JSON', async () => JSON.parse('my secret')],
])('%s is described without what it quotes', async (_, fail) => {
  const error = await fail().catch((thrown) => thrown);
  expect(error.message).toContain('my secret');
  expect(JSON.stringify(describeError(error))).not.toContain('my secret');
});
