import { pushRows } from '@pado/core/api/sync';
import { readRows } from '../../frontend/src/database/content';
import { readEntryCopy } from '../../frontend/src/database/copies';
import { defineLocalValue } from '../../frontend/src/database/localValue';
import { deleteRows, patchRow, putRows } from '../../frontend/src/database/rows';
import { beginSession, resumeSession } from '../../frontend/src/services/session/openSession';
import { exchangeRows } from '../../frontend/src/services/sync/exchangeRows';
import { createFakeCipher } from '../fakes/cipher';
import { createFakeKeyValueStore } from '../fakes/keyValueStore';
import { createMemory } from '../fakes/memory';
import { createSqliteInMemory } from '../fakes/sqliteInMemory';

export const USER_ID = '5f0c1a52-7d3e-4b8a-9c61-2e4d6f8a0b13';

export class Interruption extends Error {}

/**
 * The app's real database and sync client, with no background work: it syncs only when told to,
 * straight with `remote`. Its name is its install id, so ties fall the same way in every run.
 */
export async function startSyncPhone(name, remote, now = Date.now) {
  const memory = createMemory();
  const sqlite = createSqliteInMemory();
  let stepsLeft = Infinity;

  /** Each statement, keystore write and request is a step at which the app can be killed. */
  const step =
    (work) =>
    async (...args) => {
      if (stepsLeft-- <= 0) throw new Interruption('The app was killed.');
      return work(...args);
    };

  const keystore = createFakeKeyValueStore(memory, 'keystore');
  const device = {
    info: { appVersion: '1.0.0' },
    clock: { now, utcOffsetAt: () => 0 },
    cipher: createFakeCipher(),
    online: memory('online', true),
    visibility: memory('visibility', 'active'),
    keystore: { ...keystore, set: step(keystore.set) },
    storage: createFakeKeyValueStore(memory, 'storage'),
    sql: {
      open: async (file) => {
        const connection = await sqlite.open(file);
        return { ...connection, execute: step(connection.execute) };
      },
    },
  };
  const host = { device, onEnding: () => undefined };
  const api = { call: step((route, input) => remote[route === pushRows ? 'push' : 'pull'](input)) };
  const write = (change, ...args) => phone.session.db.write((writer) => change(writer, ...args));
  const read = (query, ...args) => phone.session.db.read((sql) => query(sql, ...args));

  const phone = {
    device,
    session: await beginSession(host, { token: name, profile: { id: USER_ID }, isNew: false }),
    read,
    sync: () => exchangeRows(phone.session),
    put: (kind, ...rows) => write(putRows, kind, rows),
    edit: (id, changes) => write(patchRow, 'entry', id, changes),
    remove: (id) => write(deleteRows, 'entry', [id]),
    rows: async (kind) => (await read(readRows, kind)).sort((a, b) => (a.id < b.id ? -1 : 1)),
    copyOf: (id) => read(readEntryCopy, id),
    killAfter: (steps) => void (stepsLeft = steps),
    restart: async () => {
      stepsLeft = Infinity;
      phone.session = { ...(await resumeSession(host)), api };
    },
    discard: () => phone.session.db.erase(),
  };
  await write(defineLocalValue('installId', null).write, name);
  await phone.restart();
  return phone;
}
