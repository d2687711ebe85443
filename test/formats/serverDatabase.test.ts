import { readFileSync } from 'node:fs';
import { HOUR_MS } from '@pado/core/time/localTime';
import { afterAll, expect, test } from 'vitest';
import { mailWaitingTickets } from '../../backend/src/services/support/support.service';
import { checkKeys } from '../../backend/src/startup/checkKeys';
import { DEV_KEYS } from '../../dev/server/settings';
import { startTestServer } from '../support/server';
import { DUMP_FILE, EXPECTED_FILE, readAccount } from './serverSample';

const { frozenAt, email, token, account } = JSON.parse(readFileSync(EXPECTED_FILE, 'utf8'));
const server = await startTestServer({ backup: readFileSync(DUMP_FILE, 'utf8') });
afterAll(server.close);

test("a backup of the first release's server database migrates and serves its account", async () => {
  await checkKeys(server.dependencies.db, DEV_KEYS);
  server.clock.setTime(frozenAt);
  expect(await readAccount(server.call, token)).toMatchObject(account);
  expect(await server.signUp({ email })).toMatchObject({ isNew: false, profile: account.profile });

  server.clock.advance(HOUR_MS);
  await mailWaitingTickets(server.dependencies);
  expect(server.mailbox.messages[0].text).toContain('Can they come later?');
});
