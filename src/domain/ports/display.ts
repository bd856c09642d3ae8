import type { Cancel } from "./cancel";

export const THEME_CHOICES = ["system", "light", "dark"] as const;
type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface Display {
  /** Makes the keyboard, pickers and system bars follow the app's theme. */
  applyTheme(theme: ThemeChoice): void;
  /** Keeps the screen on until every caller has cancelled. */
  keepAwake(): Cancel;
  hideSplash(): void;
}
