export type Clock = {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
};

export const systemClock: Clock = { getTime: () => Date.now() };
