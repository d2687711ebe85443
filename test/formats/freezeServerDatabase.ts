import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { wordInsight } from '@pado/core/api/ai';
import { addPasskey } from '@pado/core/api/passkeys';
import { verifyPurchase } from '@pado/core/api/purchases';
import { sendTicket } from '@pado/core/api/support';
import { pushRows } from '@pado/core/api/sync';
import { checkKeys } from '../../backend/src/startup/checkKeys';
import { DEV_KEYS } from '../../dev/server/settings';
import { entitledUser, validInput } from '../server/validCalls';
import { startTestServer } from '../support/server';
import { aWireEntry, tombstoneOf } from '../sync/wireRows';
import { DUMP_FILE, EXPECTED_FILE, readAccount } from './serverSample';

// Writes the sample with pg_dump. A released sample is never written again: add a migration.

const server = await startTestServer();
try {
  const { db } = server.dependencies;
  await checkKeys(db, DEV_KEYS);
  const user = await entitledUser(server);
  const { email, token } = user;
  // With mail down, the ticket stays waiting, so that the test can see it opened and sent.
  await server.mailbox.stop();
  for (const contract of [addPasskey, pushRows, verifyPurchase, sendTicket, wordInsight]) {
    await server.call(contract, await validInput(server, user, contract), token);
  }
  await server.call(pushRows, { rows: [tombstoneOf(aWireEntry())] }, token);

  const account = await readAccount(server.call, token);
  const expected = { frozenAt: server.clock.now(), email, token, account };
  const flags = ['--inserts', '--no-owner', '--no-privileges'];
  const dump = execFileSync('pg_dump', [...flags, server.databaseUrl], { encoding: 'utf8' });
  // Comments, psql's commands and the session's settings vary with PostgreSQL's version.
  const statements = dump.replace(/^(--|\\|SET ).*\n|^\n/gm, '');

  mkdirSync(new URL('.', DUMP_FILE), { recursive: true });
  writeFileSync(DUMP_FILE, statements);
  writeFileSync(EXPECTED_FILE, `${JSON.stringify(expected, null, 2)}\n`);
} finally {
  await server.close();
}
