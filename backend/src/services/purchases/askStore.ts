import pTimeout from 'p-timeout';
import { ApiError } from '../../http/ApiError';
import type { Store, StoreRecord } from './Store';

/** The app waits 15 s for the server, so the server waits less for a store. */
const STORE_TIMEOUT_MS = 10_000;

/** Turns every way in which a store can fail to answer into one refusal that is worth retrying. */
export async function askStore(
  store: Store | undefined,
  question: (store: Store) => Promise<StoreRecord | null>,
): Promise<StoreRecord | null> {
  if (!store) throw new ApiError('store_unavailable', 'This server is not set up for that store.');
  return pTimeout(question(store), { milliseconds: STORE_TIMEOUT_MS }).catch((cause: unknown) => {
    throw new ApiError('store_unavailable', 'The store did not answer. Try again.', { cause });
  });
}
