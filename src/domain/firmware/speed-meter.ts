const REPORT_EVERY_MS = 125;
const SAMPLES_KEPT = 24;

/** Thins hundreds of acknowledgements a second down to a few readings of the recent speed. */
export class SpeedMeter {
  private samples: Array<{ at: number; bytes: number }>;

  constructor(at: number, bytes: number) {
    this.samples = [{ at, bytes }];
  }

  /** Bytes per second, or null when it is too soon for another reading. */
  read(at: number, bytes: number): number | null {
    const [oldest] = this.samples;
    const newest = this.samples.at(-1);
    if (!oldest || !newest || at - newest.at < REPORT_EVERY_MS) return null;
    this.samples = [...this.samples, { at, bytes }].slice(-SAMPLES_KEPT);
    return ((bytes - oldest.bytes) * 1000) / (at - oldest.at);
  }
}
