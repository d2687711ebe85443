import { getProfile, listPhones } from '@pado/core/api/account';
import { listPasskeys } from '@pado/core/api/passkeys';
import { pullRows } from '@pado/core/api/sync';
import type { Call } from '../support/apiClient';

export const DUMP_FILE = new URL('samples/server-1.sql', import.meta.url);
export const EXPECTED_FILE = new URL('samples/server-1.json', import.meta.url);

/** All that a phone can read of its account. */
export async function readAccount(call: Call, token: string): Promise<object> {
  return {
    profile: await call(getProfile, {}, token),
    phones: await call(listPhones, {}, token),
    passkeys: await call(listPasskeys, {}, token),
    page: await call(pullRows, {}, token),
  };
}
