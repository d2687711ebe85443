import { requestEmailCode, verifyEmailCode } from '@pado/core/api/auth';
import { getRequestOptions, registerPasskey, verifyPasskey } from '@pado/core/api/passkeys';
import { failureCodeOf } from '../api/ApiError';
import type { RunningApp } from '../session/launchApp';
import { formerIdOf } from '../session/leftAccounts';
import { createPasskey, optionsForLostAccount, orThrow } from './passkeys';

export interface EmailProof {
  email: string;
  code: string;
}

export async function mailCode({ api, preferences }: RunningApp, email: string): Promise<void> {
  await api.call(requestEmailCode, { email, locale: preferences.getState().locale });
}

export async function signInWithCode(
  { api, device, signIn }: RunningApp,
  proof: EmailProof,
): Promise<void> {
  const phone = { phoneName: device.info.model, formerId: await formerIdOf(device, proof.email) };
  await signIn(await api.call(verifyEmailCode, { ...proof, ...phone }));
}

export async function signUpWithPasskey({ api, device, signIn }: RunningApp): Promise<void> {
  await signIn(await api.call(registerPasskey, await createPasskey(api, device)));
}

export async function signInWithPasskey({ api, device, signIn }: RunningApp): Promise<void> {
  const credential = orThrow(await device.passkeys.get(await api.call(getRequestOptions, {})));
  const signedIn = await api
    .call(verifyPasskey, { credential, phoneName: device.info.model })
    .catch(async (error: unknown) => {
      const isUnknown = failureCodeOf(error) === 'not_found';
      const options = isUnknown && (await optionsForLostAccount(api, credential));
      if (!options) throw error;
      return api.call(registerPasskey, await createPasskey(api, device, options));
    });
  await signIn(signedIn);
}
