import { pullRows, pushRows } from '@pado/core/api/sync';
import { nextVersion } from '@pado/core/sync/version';
import type { TestServer } from '../support/server';
import type { BrowserPhone } from './BrowserPhone';

/** Taps Backup now, waits for it to finish, and returns to Home. */
export async function backUp(phone: BrowserPhone) {
  await phone.openSettings();
  await phone.tap(new RegExp(`^${phone.t('sync:backup.now')}`));
  await phone.text(phone.t('sync:backup.done')).waitFor();
  await phone.back();
}

/** Changes a synced row as another phone would, without the cost of a second browser. */
export async function editElsewhere(
  server: TestServer,
  email: string,
  id: string,
  changes: object,
) {
  const { token } = await server.signUp({ email });
  const { rows, cursor } = await server.call(pullRows, {}, token);
  const row = rows.find((candidate) => candidate.id === id);
  const edit = {
    ...row,
    ...nextVersion(row, 'elsewhere', server.clock.now()),
    fields: { ...row.fields, ...changes },
  };
  await server.call(pushRows, { since: cursor, rows: [edit] }, token);
}
