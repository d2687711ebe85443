import type { Coordinates } from '@pado/core/model/place';
import type { NeedsPermission } from './Permission';

export interface Fix extends Coordinates {
  /** Metres. */
  accuracy: number;
}

export interface Locator extends NeedsPermission {
  /** Rejects when the phone cannot tell where it is. Some phones ignore the time limit. */
  currentFix: (timeLimitMs: number) => Promise<Fix>;
}
