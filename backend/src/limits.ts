import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pado/core/time/localTime';

/** Figures per IP are loose, because a mobile carrier puts many phones behind one address. */
export const DEFAULT_LIMITS = {
  codesPerAddress: { max: 5, windowMs: 15 * MINUTE_MS },
  dailyCodesPerAddress: { max: 20, windowMs: DAY_MS },
  codesPerIp: { max: 60, windowMs: HOUR_MS },
  signInsPerIp: { max: 300, windowMs: 15 * MINUTE_MS },
  /** Importing 100,000 entries takes about 400. */
  syncBatchesPerUser: { max: 5000, windowMs: HOUR_MS },
  storeChecksPerUser: { max: 60, windowMs: HOUR_MS },
  ticketsPerUser: { max: 10, windowMs: DAY_MS },
  /** Failed AI calls are refunded to the user but may still be billed to us. */
  aiAttemptsPerUser: { max: 60, windowMs: 6 * HOUR_MS },
};

export type Limits = typeof DEFAULT_LIMITS;
