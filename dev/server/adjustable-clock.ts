export interface AdjustableClock {
  getTime(): Date;
  advanceSeconds(seconds: number): void;
}

/** Follows real time, plus the sum of all advances. */
export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    getTime: () => new Date(Date.now() + offsetMs),
    advanceSeconds(seconds) {
      offsetMs += seconds * 1000;
    },
  };
}
