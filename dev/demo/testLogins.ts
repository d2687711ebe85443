import { WINDOW_SLOTS } from '@pado/core/model/promptWindow';
import type { Seed } from './seedAccount';

/** The seed is written only if the address has no account yet. */
export interface TestLogin extends Seed {
  email: string;
  premium?: boolean;
  /** The first phone's code, for unlocking a second. */
  recoveryCode?: string;
  /** Switches health and location on, as their rows in Settings would. */
  sensors?: boolean;
}

const rows = {
  window: [
    { id: WINDOW_SLOTS[0], start: '09:00', end: '12:00', enabled: true },
    { id: WINDOW_SLOTS[1], start: '14:00', end: '22:00', enabled: true },
  ],
};

export const newUser = (): TestLogin => ({ email: `new-${Date.now().toString(36)}@pado.example` });

export const freeUser = (): TestLogin => ({
  email: 'free@pado.example',
  recoveryCode: 'E3PM-MJ1C-RKD6-QPD0-B27X-PW8K-3BZE-8Q32',
  settings: { onboarded: true },
  history: { days: 21, perDay: 3, endsYesterday: true },
  rows,
});

export const PREMIUM_HISTORY = { days: 90, perDay: 4, withActions: true };

export const premiumUser = (): TestLogin => ({
  email: 'premium@pado.example',
  recoveryCode: 'FSES-998F-E83A-D50Q-K8D8-59NZ-KD1A-90K1',
  premium: true,
  sensors: true,
  settings: { onboarded: true, aiConsent: true, promptsPerDay: 4 },
  history: PREMIUM_HISTORY,
  rows,
});
