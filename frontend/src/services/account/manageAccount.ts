import { deleteAccount, setEmail } from '@pado/core/api/account';
import { addPasskey, removePasskey } from '@pado/core/api/passkeys';
import { failureCodeOf } from '../api/ApiError';
import { settleLeftAccounts } from '../session/leftAccounts';
import type { Session } from '../session/Session';
import { createPasskey } from './passkeys';
import { saveProfile } from './profile';
import type { EmailProof } from './signIn';

export async function changeEmail(session: Session, proof: EmailProof): Promise<void> {
  await saveProfile(session, await session.api.call(setEmail, proof));
}

export async function attachPasskey(session: Session): Promise<void> {
  const { api, device } = session;
  await saveProfile(session, await api.call(addPasskey, await createPasskey(api, device)));
}

export async function detachPasskey(session: Session, id: string): Promise<void> {
  await saveProfile(session, await session.api.call(removePasskey, { id }));
}

/** Works offline too: the token is then revoked when the connection returns. */
export async function leaveAccount(session: Session): Promise<void> {
  await session.end('signedOut');
  await settleLeftAccounts(session.device);
}

/** The phone is cleared only once the server has confirmed. */
export async function eraseAccount(session: Session): Promise<void> {
  await session.api.call(deleteAccount, {}).catch((error: unknown) => {
    // An earlier try got through, and its reply was lost.
    if (failureCodeOf(error) !== 'account_deleted') throw error;
  });
  await session.end('deleted');
}
