import { createStore } from "zustand/vanilla";
import type { HapticCue, Haptics, Sound } from "../../src/domain/ports/cues";
import type { Display } from "../../src/domain/ports/display";
import type { Files, OfferedFile } from "../../src/domain/ports/files";
import type { Foreground } from "../../src/domain/ports/foreground";
import type { Mail, MailDraft } from "../../src/domain/ports/mail";
import type { PhoneBattery } from "../../src/domain/ports/phone-battery";
import type { SystemPage, SystemSettings } from "../../src/domain/ports/system-settings";

export const WIFI_MODES = ["joined", "not joined", "silent"] as const;

export interface PhoneState {
  inForeground: boolean;
  batteryPercent: number | null;
  mailAccount: boolean;
  musicPlaying: boolean;
  /** Wi-Fi goes off and Bluetooth stays on, as on today's phones. */
  airplaneMode: boolean;
  gatewayWifi: (typeof WIFI_MODES)[number];
  sharedFile: OfferedFile | null;

  // What the app has done to the phone.
  mixingSession: boolean;
  clicks: number;
  lastHaptic: HapticCue | null;
  keptAwake: number;
  openedSettings: SystemPage | null;
  composed: MailDraft | null;
}

/** Everything about a phone except its radio, as ports. */
export class SimulatedPhone {
  readonly store = createStore<PhoneState>(() => ({
    inForeground: true,
    batteryPercent: 81,
    mailAccount: false,
    musicPlaying: false,
    airplaneMode: false,
    gatewayWifi: "joined",
    sharedFile: null,
    mixingSession: false,
    clicks: 0,
    lastHaptic: null,
    keptAwake: 0,
    openedSettings: null,
    composed: null,
  }));

  readonly battery: PhoneBattery = { percent: async () => this.state.batteryPercent };
  readonly haptics: Haptics = { play: (lastHaptic) => this.set({ lastHaptic }) };
  readonly systemSettings: SystemSettings = {
    open: (openedSettings) => this.set({ openedSettings }),
  };

  readonly foreground: Foreground = {
    isActive: () => this.state.inForeground,
    watch: (listener) =>
      this.store.subscribe(({ inForeground }, before) => {
        if (inForeground !== before.inForeground) listener(inForeground);
      }),
  };

  /** As on Android, a sound outside a mixing session pauses the music. */
  readonly sound: Sound = {
    enable: () => this.set({ mixingSession: true }),
    disable: () => this.set({ mixingSession: false }),
    play: () =>
      this.set({
        clicks: this.state.clicks + 1,
        musicPlaying: this.state.musicPlaying && this.state.mixingSession,
      }),
  };

  readonly mail: Mail = {
    compose: async (composed) => {
      if (!this.state.mailAccount) return "unavailable";
      this.set({ composed });
      return "opened";
    },
  };

  /** A browser has no splash screen and no system bars to theme. */
  readonly display: Display = {
    applyTheme: () => {},
    hideSplash: () => {},
    keepAwake: () => {
      this.set({ keptAwake: this.state.keptAwake + 1 });
      return () => this.set({ keptAwake: this.state.keptAwake - 1 });
    },
  };

  readonly watchShared: Files["watchShared"] = (listener) => {
    if (this.state.sharedFile) listener(this.state.sharedFile);
    return this.store.subscribe(({ sharedFile }, before) => {
      if (sharedFile && sharedFile !== before.sharedFile) listener(sharedFile);
    });
  };

  get state(): PhoneState {
    return this.store.getState();
  }

  set(changes: Partial<PhoneState>): void {
    this.store.setState(changes);
  }

  share(name: string, bytes: Uint8Array): void {
    this.set({ sharedFile: { name, size: bytes.length, read: async () => bytes } });
  }
}
