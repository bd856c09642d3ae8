import type { Cancel } from "../ports/cancel";

export interface Timers {
  now(): number;
  after(delayMs: number, task: () => void): Cancel;
}

/** Timers that end together, so that their owner cannot leave one behind. */
export class TimerScope implements Timers {
  private readonly running = new Set<Cancel>();
  private disposed = false;

  constructor(private readonly parent: Timers) {}

  now(): number {
    return this.parent.now();
  }

  after(delayMs: number, task: () => void): Cancel {
    if (this.disposed) return () => {};
    const cancel = this.parent.after(delayMs, () => {
      this.running.delete(cancel);
      task();
    });
    this.running.add(cancel);
    return () => {
      this.running.delete(cancel);
      cancel();
    };
  }

  dispose(): void {
    this.disposed = true;
    for (const cancel of this.running) cancel();
    this.running.clear();
  }
}

/** Settles as `work` does, or rejects once the limit has passed. */
export function withDeadline<T>(timers: Timers, limitMs: number, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = timers.after(limitMs, () => reject(new Error(`No result in ${limitMs} ms`)));
    work.then(cancel, cancel);
    work.then(resolve, reject);
  });
}
