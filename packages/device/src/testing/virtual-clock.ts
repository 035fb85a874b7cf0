import type { EpochMs } from '@fob/domain';
import type { Cancel, Clock } from '../clock';

interface Timer {
  dueAt: EpochMs;
  callback: () => void;
}

/** Lets every promise settle that does not wait for a timer or for I/O. */
export function settled(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Time that passes only when told to. Timers that are due together fire in the order set. */
export class VirtualClock implements Clock {
  private timers: Timer[] = [];

  constructor(private time: EpochMs) {}

  now = (): EpochMs => this.time;

  after = (delayMs: number, callback: () => void): Cancel => {
    const timer = { dueAt: this.time + delayMs, callback };
    const later = this.timers.findIndex(({ dueAt }) => dueAt > timer.dueAt);
    this.timers.splice(later === -1 ? this.timers.length : later, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  };

  /** Fires the timers on the way, and lets what each one starts run as far as it can. */
  async advance(ms: number): Promise<void> {
    const end = this.time + ms;
    await settled();
    for (let next = this.timers[0]; next && next.dueAt <= end; next = this.timers[0]) {
      this.timers.shift();
      this.time = Math.max(this.time, next.dueAt);
      next.callback();
      await settled();
    }
    this.time = end;
  }

  /** Moves on as a sleeping phone does: overdue timers fire once, at the next `advance`. */
  skip(ms: number): void {
    this.time += ms;
  }
}
