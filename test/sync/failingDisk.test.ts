import { afterAll, expect, test } from 'vitest';
import { readRows } from '../../frontend/src/database/content';
import { exchangeRows } from '../../frontend/src/services/sync/exchangeRows';
import { anEntry } from '../support/entries';
import { openTestPhone } from '../support/phone';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.close);

test.each(['full', 'unreadable'])('a sync on a disk that is %s skips no row', async (condition) => {
  const first = await openTestPhone({ server, rows: { entry: [anEntry()] } });
  const second = await openTestPhone({ server, email: first.email, rows: { entry: [anEntry()] } });
  await exchangeRows(first.session);
  second.device.sql.condition.setState(condition);
  await expect(exchangeRows(second.session)).rejects.toThrow();

  second.device.sql.condition.setState('working');
  for (const { session } of [second, first]) {
    await exchangeRows(session);
    expect(await session.db.read((sql) => readRows(sql, 'entry'))).toHaveLength(2);
  }
});
