import type { RequestOf } from '@pado/core/api/contract';
import {
  getCreationOptions,
  type CreationOptions,
  type registerPasskey,
} from '@pado/core/api/passkeys';
import { base64urlnopad, utf8 } from '@scure/base';
import type { Device } from '../../device/Device';
import type { OwnedAssertion, PasskeyFailure } from '../../device/Passkeys';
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
  given?: CreationOptions,
): Promise<RequestOf<typeof registerPasskey>> {
  const options = given ?? (await api.call(getCreationOptions, {}));
  const credential = orThrow(await passkeys.create(options));
  return { credential, phoneName: info.model };
}

/** For a passkey that the server does not know. Null unless a restore lost its whole account. */
export async function optionsForLostAccount(
  api: Api,
  { response: { userHandle } }: OwnedAssertion,
): Promise<CreationOptions | null> {
  if (!userHandle) return null;
  const formerId = utf8.encode(base64urlnopad.decode(userHandle));
  const options = await api.call(getCreationOptions, { formerId });
  return options.user.id === userHandle ? options : null;
}
