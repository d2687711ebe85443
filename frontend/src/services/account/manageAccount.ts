import { deleteAccount, setEmail } from '@pado/core/api/account';
import { signOut } from '@pado/core/api/auth';
import { addPasskey, removePasskey } from '@pado/core/api/passkeys';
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

/** Works offline too: the phone then forgets a token that it could not revoke. */
export async function leaveAccount(session: Session): Promise<void> {
  await Promise.allSettled([session.api.call(signOut, {})]);
  await session.end('signedOut');
}

/** The phone is cleared only once the server has confirmed. */
export async function eraseAccount(session: Session): Promise<void> {
  await session.api.call(deleteAccount, {});
  await session.end('deleted');
}
