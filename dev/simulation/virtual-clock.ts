import type { Cancel } from "../../src/domain/ports/cancel";
import type { Clock } from "../../src/domain/ports/clock";

const START_OF_TIME = Date.UTC(2027, 0, 4, 9);

/** Node runs a tick queued from a promise only once every other promise has run. */
async function settlePromises(): Promise<void> {
  await null;
  await new Promise<void>((resolve) => process.nextTick(resolve));
}

/** Time for tests and benchmarks: it moves only when asked to. */
export class VirtualClock implements Clock {
  private time = 0;
  private readonly timers: Array<{ at: number; fire: () => void }> = [];

  now(): number {
    return this.time;
  }

  wallTime(): number {
    return START_OF_TIME + this.time;
  }

  setTimer(delayMs: number, fire: () => void): Cancel {
    const timer = { at: this.time + Math.max(0, delayMs), fire };
    const later = this.timers.findIndex(({ at }) => at > timer.at);
    this.timers.splice(later === -1 ? this.timers.length : later, 0, timer);
    return () => {
      const index = this.timers.indexOf(timer);
      if (index !== -1) this.timers.splice(index, 1);
    };
  }

  async advance(ms: number): Promise<void> {
    await this.run(ms, () => false);
  }

  /** Resolves to how long it took, and throws if the limit passes first. */
  async until(isDone: () => boolean, limitMs = 60_000): Promise<number> {
    const startedAt = this.time;
    await this.run(limitMs, isDone);
    if (!isDone()) throw new Error(`Still waiting after ${limitMs} ms for ${isDone}`);
    return this.time - startedAt;
  }

  private async run(ms: number, isDone: () => boolean): Promise<void> {
    const end = this.time + ms;
    await settlePromises();
    while (!isDone()) {
      const [next] = this.timers;
      if (!next || next.at > end) {
        this.time = end;
        return;
      }
      this.timers.shift();
      this.time = next.at;
      next.fire();
      await settlePromises();
    }
  }
}
