/** Facts about this build and the device it runs on. */
export interface Host {
  appVersion: string;
  /** The system's name and version, such as "iOS 18.2". */
  system: string;
  /** The maker's address from the app config, if one is set. */
  feedbackAddress: string | null;
  /** The user's languages, best first. Android changes them without restarting the app. */
  locales(): ReadonlyArray<{ language: string; region: string | null }>;
}
