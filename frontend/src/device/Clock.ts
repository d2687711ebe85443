export interface Clock {
  now: () => number;
  /** Minutes east of UTC at that instant, in the zone the phone is in now. */
  utcOffsetAt: (instant: number) => number;
}
