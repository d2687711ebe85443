import type { Period } from '@pado/core/health/sleep';
import type { NeedsPermission } from './Permission';

/** The platform's health store. iOS hides a refusal: it reads as granted, with no data. */
export interface HealthSource extends NeedsPermission {
  /** False on a phone without a health store, where permission reads as denied. */
  isAvailable: () => Promise<boolean>;
  /** The total with each step counted once, however many devices saw it. Null without data. */
  steps: (period: Period) => Promise<number | null>;
  /** Every stretch asleep that touches the period, from all devices, so they may overlap. */
  sleep: (period: Period) => Promise<Period[]>;
  /** Opens the place where the user decides what Pado may read. */
  openSettings: () => Promise<void>;
}
