import type { Profile } from '@pado/core/model/profile';
import type { Settings } from '@pado/core/model/settings';
import type { OwnSituation } from '@pado/core/model/situation';
import type { Database } from '../../database/Database';
import type { Device } from '../../device/Device';
import type { Watched } from '../../device/Watched';
import type { Api } from '../api/createApi';
import type { PreferenceStore } from '../preferences';

/** Only `deleted` removes the account's data from the phone. */
export type SessionEnding = 'signedOut' | 'expired' | 'deleted';

/** One signed-in account on this phone. Every use case is a function that takes it. */
export interface Session {
  userId: string;
  device: Device;
  preferences: PreferenceStore;
  api: Api;
  db: Database;
  profile: Watched<Profile>;
  settings: Watched<Settings>;
  situations: Watched<OwnSituation[]>;
  /** True until a returning user's new phone has made its first pull. */
  isRestoring: Watched<boolean>;
  /** Aborted as soon as the session starts to end. */
  signal: AbortSignal;
  /** Registers a clean-up, which runs before the database closes. */
  onEnd: (cleanUp: (ending: SessionEnding) => unknown) => void;
  end: (ending: SessionEnding) => Promise<void>;
}
