import { deleteAccount } from '@pado/core/api/account';
import { signOut } from '@pado/core/api/auth';
import { addPasskey } from '@pado/core/api/passkeys';
import { verifyPurchase } from '@pado/core/api/purchases';
import { pushRows } from '@pado/core/api/sync';
import { afterAll, expect, test } from 'vitest';
import { routes } from '../../backend/src/routes';
import { startTestServer } from '../support/server';
import { dumpTables } from '../support/serverDatabase';
import { aWireEntry } from '../sync/wireRows';
import { entitledUser, validInput } from './validCalls';

const server = await startTestServer();
afterAll(server.close);

const [owner, other] = [await entitledUser(server), await entitledUser(server)];
const entry = aWireEntry();
await server.call(pushRows, { rows: [entry] }, owner.token);
for (const contract of [addPasskey, verifyPurchase]) {
  await server.call(contract, await validInput(server, owner, contract), owner.token);
}

/** Without passkey challenges, which any attempt spends. */
async function ownersRows() {
  const { passkey_challenges, ...tables } = await dumpTables(server.dependencies.db);
  const rows = Object.values(tables).flat();
  return rows.filter((row) => (row.user_id ?? row.id) === owner.profile.id);
}

test.each(routes.map(({ contract }) => contract).filter(({ access }) => access !== 'public'))(
  '$method $path with another user’s token neither shows nor changes the owner’s data',
  async (contract) => {
    const endsSession = contract === signOut || contract === deleteAccount;
    const { token } = endsSession ? await server.signUp() : other;
    // The owner's receipt would rightly be credited to the owner, whoever sent it.
    const input = await validInput(server, contract === verifyPurchase ? other : owner, contract);
    const before = await ownersRows();

    const reply = await server.call(contract, input, token).catch(({ message }) => message);

    expect(await ownersRows()).toEqual(before);
    for (const secret of [owner.profile.id, owner.email, entry.id]) {
      expect(JSON.stringify(reply)).not.toContain(secret);
    }
  },
);
