import type { Cancel } from "./cancel";

export interface Clock {
  /** Monotonic milliseconds, for deadlines. It stands still while an iPhone sleeps. */
  now(): number;
  /** Milliseconds since 1970, for anything shown as a time or an age. */
  wallTime(): number;
  /** May fire late or never: phones stop timers in the background. */
  setTimer(delayMs: number, fire: () => void): Cancel;
}
