import { createStore } from "zustand/vanilla";
import type { Cancel } from "../../src/domain/ports/cancel";
import type { Clock } from "../../src/domain/ports/clock";
import { LinkError } from "../../src/domain/ports/unit-link";
import { LINK_PROFILES, type ProfileName } from "./link-profiles";
import { type Interference, RadioLink } from "./radio-link";
import { seededRandom } from "./seeded-random";
import type { SimulatedUnit } from "./simulated-unit";

const ADVERTISE_EVERY_MS = 100;
const DISCOVERY_EVENTS = 6;
const COMPANY_ID = [0xff, 0xff];

export const PAIRING_MODES = ["accepted", "waiting", "refused", "stale"] as const;

export interface RadioConditions {
  power: "on" | "off" | "unsupported";
  permitted: boolean;
  locationOn: boolean;
  pairing: (typeof PAIRING_MODES)[number];
  profile: ProfileName;
}

export interface Advertisement {
  id: string;
  /** From the scan response, which the first advertisement comes without. */
  name: string | null;
  manufacturerData: Uint8Array;
  rssi: number;
}

/** One phone's Bluetooth hardware, and the air between it and the units. */
export class PhoneRadio {
  readonly store = createStore<RadioConditions>(() => ({
    power: "on",
    permitted: true,
    locationOn: true,
    pairing: "accepted",
    profile: "Android",
  }));
  readonly links = new Set<RadioLink>();
  /** The unit reached last. */
  readonly linked = createStore<SimulatedUnit | null>(() => null);
  interfere: Interference = (packet) => [packet];

  private readonly encrypted = new WeakSet<RadioLink>();
  private readonly pairings = new Map<RadioLink, () => void>();
  private readonly random = seededRandom(7);

  constructor(
    private readonly clock: Clock,
    private readonly units: readonly SimulatedUnit[],
  ) {}

  get conditions(): RadioConditions {
    return this.store.getState();
  }

  set(changes: Partial<RadioConditions>): void {
    const before = this.conditions;
    this.store.setState(changes);
    const { power, permitted, profile } = this.conditions;
    if (power !== "on" || !permitted || profile !== before.profile)
      for (const link of this.links) link.close();
    for (const review of this.pairings.values()) review();
  }

  rssiOf(unit: SimulatedUnit): number {
    return unit.spec.rssi + Math.round(this.random() * 4 - 2);
  }

  listen(onAdvertisement: (advertisement: Advertisement) => void): Cancel {
    const heard = new Set<SimulatedUnit>();
    return this.onAdvertisingEvents(() => {
      for (const unit of this.units.filter((candidate) => candidate.isAdvertising)) {
        const { id, name, serial } = unit.spec;
        const manufacturerData = Uint8Array.of(
          ...COMPANY_ID,
          ...new TextEncoder().encode(serial.slice(-6)),
        );
        onAdvertisement({
          id,
          name: heard.has(unit) ? name : null,
          manufacturerData,
          rssi: this.rssiOf(unit),
        });
        heard.add(unit);
      }
    });
  }

  /** Waits, without limit, for the unit to advertise. */
  dial(unitId: string, onLink: (link: RadioLink) => void, onClosed: () => void): Cancel {
    const stop = this.onAdvertisingEvents(() => {
      const unit = this.units.find(({ spec }) => spec.id === unitId);
      if (!unit?.isAdvertising) return;
      stop();
      const link = new RadioLink(unit, {
        clock: this.clock,
        profile: LINK_PROFILES[this.conditions.profile],
        interfere: (packet, towards) => this.interfere(packet, towards),
        onClosed: () => {
          this.links.delete(link);
          this.pairings.delete(link);
          onClosed();
        },
      });
      this.links.add(link);
      this.linked.setState(unit, true);
      onLink(link);
    });
    return stop;
  }

  discover(link: RadioLink): Promise<void> {
    const { intervalMs } = LINK_PROFILES[this.conditions.profile];
    return link.operation((resolve) => this.clock.setTimer(DISCOVERY_EVENTS * intervalMs, resolve));
  }

  /** The first read on a link pairs. */
  async read(link: RadioLink): Promise<Uint8Array> {
    if (!this.encrypted.has(link)) await this.pair(link);
    this.encrypted.add(link);
    return link.read();
  }

  private pair(link: RadioLink): Promise<void> {
    return link.operation((resolve, reject) => {
      const review = (): void => {
        const { pairing } = this.conditions;
        if (pairing === "accepted") resolve();
        else if (pairing !== "waiting")
          reject(new LinkError(pairing === "stale" ? "stale-bond" : "pairing-refused"));
      };
      this.pairings.set(link, review);
      review();
    });
  }

  private onAdvertisingEvents(task: () => void): Cancel {
    const next = (): Cancel =>
      this.clock.setTimer(ADVERTISE_EVERY_MS, () => {
        cancel = next();
        if (this.conditions.power === "on") task();
      });
    let cancel = next();
    return () => cancel();
  }
}
