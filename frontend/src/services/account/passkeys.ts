import type { RequestOf } from '@pado/core/api/contract';
import { getCreationOptions, type registerPasskey } from '@pado/core/api/passkeys';
import type { Device } from '../../device/Device';
import type { PasskeyFailure } from '../../device/Passkeys';
import type { Api } from '../api/createApi';

export class PasskeyError extends Error {
  readonly failure: PasskeyFailure;

  constructor(failure: PasskeyFailure) {
    super(failure);
    this.failure = failure;
  }
}

export function orThrow<Credential extends object>(
  result: Credential | PasskeyFailure,
): Credential {
  if (typeof result === 'string') throw new PasskeyError(result);
  return result;
}

/** For the account that `api` is signed in to, or for a new one. */
export async function createPasskey(
  api: Api,
  { passkeys, info }: Device,
): Promise<RequestOf<typeof registerPasskey>> {
  const credential = orThrow(await passkeys.create(await api.call(getCreationOptions, {})));
  return { credential, phoneName: info.model };
}
