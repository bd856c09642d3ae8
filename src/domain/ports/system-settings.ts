export type SystemPage = "app" | "bluetooth" | "location";

export interface SystemSettings {
  /** Opens that page of the system's settings, or the nearest one the platform allows. */
  open(page: SystemPage): void;
}
