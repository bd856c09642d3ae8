import type { Cancel } from "../ports/cancel";
import type { Timers } from "../time/timers";

export const SILENCE_LIMIT_MS = 3500;
/** A thawing app runs its timers before the packets that queued up meanwhile. */
const SECOND_LOOK_MS = 100;

/** Notices a dead link long before the phone's Bluetooth stack does. */
export class SilenceWatch {
  private heardAt = 0;
  private readonly allowances = new Set<object>();

  constructor(
    private readonly timers: Timers,
    private readonly onSilent: () => void,
  ) {}

  start(): void {
    this.heard();
    this.look(false);
  }

  heard(): void {
    this.heardAt = this.timers.now();
  }

  allow(): Cancel {
    const allowance = {};
    this.allowances.add(allowance);
    return () => {
      if (this.allowances.delete(allowance)) this.heard();
    };
  }

  private look(secondLook: boolean): void {
    if (this.allowances.size > 0) this.heard();
    const leftMs = this.heardAt + SILENCE_LIMIT_MS - this.timers.now();
    if (leftMs > 0) this.timers.after(leftMs, () => this.look(false));
    else if (secondLook) this.onSilent();
    else this.timers.after(SECOND_LOOK_MS, () => this.look(true));
  }
}
