export interface PhoneBattery {
  /** A whole number from 0 to 100, or null when unknown. Never rejects. */
  percent(): Promise<number | null>;
}
