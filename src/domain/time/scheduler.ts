import type { Cancel } from "../ports/cancel";
import type { Clock } from "../ports/clock";
import type { Timers } from "./timers";

interface Deadline {
  at: number;
  task: () => void;
}

/** A running host fires a zero-delay timer well within this. */
const STOPPED_AFTER_MS = 50;

/**
 * Owns every deadline in the app. Phones stop JS timers in the background while native events
 * still arrive, so whoever handles such an event calls `runDue` afterwards.
 */
export class Scheduler implements Timers {
  private readonly deadlines = new Set<Deadline>();
  private alarm: { at: number; cancel: Cancel } | null = null;

  constructor(private readonly clock: Clock) {}

  now(): number {
    return this.clock.now();
  }

  wallTime(): number {
    return this.clock.wallTime();
  }

  after(delayMs: number, task: () => void): Cancel {
    const deadline = { at: this.now() + delayMs, task };
    this.deadlines.add(deadline);
    this.wakeBy(deadline.at);
    return () => {
      this.deadlines.delete(deadline);
      if (this.deadlines.size === 0) this.clearAlarm();
    };
  }

  runDue(): void {
    if (this.alarm && this.alarm.at <= this.now()) this.fire();
  }

  /** Starts an observation; the function returned ends it and says whether timers stood still. */
  probeHostTimers(): () => "running" | "stopped" {
    const startedAt = this.now();
    let fired = false;
    const cancel = this.clock.setTimer(0, () => {
      fired = true;
    });
    return () => {
      cancel();
      return fired || this.now() - startedAt < STOPPED_AFTER_MS ? "running" : "stopped";
    };
  }

  private fire(): void {
    this.clearAlarm();
    const now = this.now();
    const due = [...this.deadlines].filter(({ at }) => at <= now).sort((a, b) => a.at - b.at);
    try {
      // An earlier task may cancel a later one.
      for (const deadline of due) if (this.deadlines.delete(deadline)) deadline.task();
    } finally {
      let next = Number.POSITIVE_INFINITY;
      for (const { at } of this.deadlines) next = Math.min(next, at);
      if (this.deadlines.size > 0) this.wakeBy(next);
    }
  }

  private wakeBy(at: number): void {
    if (this.alarm && this.alarm.at <= at) return;
    this.clearAlarm();
    const delayMs = Math.max(0, Math.ceil(at - this.now()));
    this.alarm = { at, cancel: this.clock.setTimer(delayMs, () => this.fire()) };
  }

  private clearAlarm(): void {
    this.alarm?.cancel();
    this.alarm = null;
  }
}
