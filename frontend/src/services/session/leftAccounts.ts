import { checkDeletion, emailSchema, signOut } from '@pado/core/api/auth';
import { createQueue } from '../../database/createQueue';
import type { Device } from '../../device/Device';
import { failureCodeOf, type FailureCode } from '../api/ApiError';
import { createApi } from '../api/createApi';
import { eraseAccountStore, openAccountStore } from './accountStore';
import { readCredentials } from './credentials';

const KEY = 'leftAccounts';

/** An account whose session ended while this phone kept its data. */
interface LeftAccount {
  userId: string;
  email: string | null;
  /** Those that the server is yet to revoke. */
  tokens: string[];
}

const inTurn = createQueue();

/** Latest first. */
async function readLeft({ keystore }: Device): Promise<LeftAccount[]> {
  return JSON.parse((await keystore.get(KEY)) ?? '[]') as LeftAccount[];
}

async function changeLeft(
  device: Device,
  change: (all: LeftAccount[]) => LeftAccount[],
): Promise<void> {
  await inTurn(async () => {
    const left = change(await readLeft(device));
    if (left.length > 0) await device.keystore.set(KEY, JSON.stringify(left));
    else await device.keystore.remove(KEY);
  });
}

export function rememberLeft(device: Device, left: LeftAccount): Promise<void> {
  return changeLeft(device, (all) => {
    const earlier = all.find(({ userId }) => userId === left.userId);
    const tokens = [...(earlier?.tokens ?? []), ...left.tokens];
    return [{ ...left, tokens }, ...all.filter((account) => account !== earlier)];
  }).catch(async () => {
    // A token that cannot be kept gets this one chance.
    for (const token of left.tokens) await revoke(device, token);
  });
}

export function forgetLeft(device: Device, userId: string): Promise<void> {
  return changeLeft(device, (all) => all.filter((account) => account.userId !== userId));
}

/** The id that this address last had on this phone. */
export async function formerIdOf(device: Device, typedEmail: string): Promise<string | undefined> {
  const { data: email } = emailSchema.safeParse(typedEmail);
  return (await readLeft(device)).find((account) => account.email === email)?.userId;
}

/** Revokes the tokens that were given up, and erases the accounts that were deleted since. */
export async function settleLeftAccounts(device: Device): Promise<void> {
  for (const { userId, tokens } of await readLeft(device)) {
    for (const token of tokens) await revoke(device, token);
    // A running session hears of its own deletion.
    if ((await readCredentials(device))?.userId !== userId) await eraseIfDeleted(device, userId);
  }
}

function outcomeOf(call: Promise<unknown>): Promise<FailureCode | 'done' | null> {
  return call.then(() => 'done' as const, failureCodeOf);
}

async function revoke(device: Device, token: string): Promise<void> {
  const outcome = await outcomeOf(createApi(device, { token }).call(signOut, {}));
  if (outcome !== 'done' && outcome !== 'unauthenticated' && outcome !== 'account_deleted') return;
  await changeLeft(device, (all) =>
    all.map((account) => ({ ...account, tokens: account.tokens.filter((one) => one !== token) })),
  );
}

async function eraseIfDeleted(device: Device, userId: string): Promise<void> {
  const outcome = await outcomeOf(createApi(device).call(checkDeletion, { id: userId }));
  if (outcome !== 'account_deleted') return;
  await inTurn(async () =>
    eraseAccountStore(device, userId, await openAccountStore(device, userId)),
  );
  // An expired session left its prompts behind.
  if (!(await readCredentials(device))) await device.notifier.cancelAll();
  await forgetLeft(device, userId);
}
