import type { CarDisplay } from "../domain/ports/car-display";
import type { TextClipboard } from "../domain/ports/clipboard";
import type { Clock } from "../domain/ports/clock";
import type { Haptics, Sound } from "../domain/ports/cues";
import type { Display } from "../domain/ports/display";
import type { Files } from "../domain/ports/files";
import type { Foreground } from "../domain/ports/foreground";
import type { Host } from "../domain/ports/host";
import type { KeyValueStore } from "../domain/ports/key-value-store";
import type { Mail } from "../domain/ports/mail";
import type { PhoneBattery } from "../domain/ports/phone-battery";
import type { SystemSettings } from "../domain/ports/system-settings";
import type { UnitLink } from "../domain/ports/unit-link";

/** Everything the app needs from the device. An entry point builds these and hands them in. */
export interface Ports {
  battery: PhoneBattery;
  car: CarDisplay;
  clipboard: TextClipboard;
  clock: Clock;
  display: Display;
  files: Files;
  foreground: Foreground;
  haptics: Haptics;
  host: Host;
  mail: Mail;
  sound: Sound;
  storage: KeyValueStore;
  systemSettings: SystemSettings;
  unitLink: UnitLink;
}
