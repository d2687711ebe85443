import { requestEmailCode, verifyEmailCode } from '@pado/core/api/auth';
import { DAY_MS } from '@pado/core/time/localTime';
import { refreshProfile } from '../../../frontend/src/services/account/profile';
import { createApi } from '../../../frontend/src/services/api/createApi';
import { switchHealth } from '../../../frontend/src/services/health/refreshHealth';
import { switchLocation } from '../../../frontend/src/services/location/access';
import { loadPreferences } from '../../../frontend/src/services/preferences';
import { beginSession } from '../../../frontend/src/services/session/openSession';
import { secretName } from '../../../frontend/src/services/sync/keys';
import type { FakeDevice } from '../../../test/fakes/device';
import type { ReceivedMail } from '../../../test/fakes/mailbox';
import { seedAccount } from '../../demo/seedAccount';
import type { TestLogin } from '../../demo/testLogins';
import { devApi } from '../devApi';

/** Signs in with a really mailed code and leaves the phone as if the app had then been closed. */
export async function signInAs(device: FakeDevice, login: TestLogin): Promise<void> {
  const { email } = login;
  const api = createApi(device);
  const preferences = await loadPreferences(device);
  await api.call(requestEmailCode, { email, locale: preferences.getState().locale });
  const mailbox = await devApi.get<ReceivedMail[]>('/mailbox');
  const code = mailbox.data.find(({ to }) => to === email)?.code ?? '';
  const signIn = await api.call(verifyEmailCode, { email, code, phoneName: device.info.model });

  if (signIn.isNew && login.recoveryCode) {
    await device.keystore.set(secretName(signIn.profile.id), login.recoveryCode);
  }
  const session = await beginSession({ device, preferences, onEnding: () => undefined }, signIn);
  if (login.premium) {
    await devApi.post('/premium', { email, until: device.clock.now() + 365 * DAY_MS });
    await refreshProfile(session);
  }
  if (signIn.isNew) await seedAccount(session, login);
  if (login.sensors) await switchLocation(session, true);
  if (login.rows?.window) await device.notifier.requestPermission();
  if (login.sensors) await switchHealth(session, true);
  await session.db.close();
}
