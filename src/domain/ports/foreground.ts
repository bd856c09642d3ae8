import type { Cancel } from "./cancel";

/** Whether the app is in front on the phone's own screen and can be touched. */
export interface Foreground {
  isActive(): boolean;
  watch(listener: (active: boolean) => void): Cancel;
}
