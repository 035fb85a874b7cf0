import type { EpochMs } from '@fob/domain';

export type Cancel = () => void;

export interface Clock {
  now(): EpochMs;
  /** Calls back once, after a delay that does not depend on what `now` says. */
  after(delayMs: number, callback: () => void): Cancel;
}

export const DAY_MS = 86_400_000;

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
