export interface Clock {
  getTimeMs(): number;
}

export const systemClock: Clock = { getTimeMs: () => Date.now() };
