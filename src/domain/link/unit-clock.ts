const SAMPLES_KEPT = 5;

/** Estimates the unit's uptime. Delay only lowers a sample, so the estimate is never ahead. */
export class UnitClock {
  private offsets: number[] = [];

  sample(up: number, arrivedAt: number): void {
    this.offsets = [...this.offsets, up - arrivedAt].slice(-SAMPLES_KEPT);
  }

  /** The unit's `up` at that moment of the app's clock. */
  at(appTime: number): number {
    return Math.max(0, Math.floor(appTime + Math.max(...this.offsets)));
  }
}
