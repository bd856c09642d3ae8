import { createStore } from "zustand/vanilla";
import type { Cancel } from "../../src/domain/ports/cancel";
import type { Wire } from "./wiring";

const LONGEST_LEASE_MS = 600;

export interface OutputState {
  on: boolean;
  lvl: number;
  fault: string;
}

interface Lease {
  holder: object;
  seq: number;
  until: number;
  cancel: Cancel;
}

interface OutputHost {
  up(): number;
  /** A timer in the unit's own clock. */
  at(up: number, task: () => void): Cancel;
  /** `asker` gets its own answer, and needs no notification. */
  onChange(ch: number, state: OutputState, asker: object | null): void;
}

/** The unit's power stage: outputs, faults, interlocks and the watchdog. */
export class Outputs {
  readonly store = createStore<Readonly<Record<number, OutputState>>>(() => ({}));
  wires: ReadonlyMap<number, Wire> = new Map();

  private readonly leases = new Map<number, Lease>();

  constructor(private readonly host: OutputHost) {}

  get(ch: number): OutputState | undefined {
    return this.store.getState()[ch];
  }

  /** A channel that is wired as before keeps its state. */
  rewire(wires: ReadonlyMap<number, Wire>): void {
    const states: Record<number, OutputState> = {};
    for (const [ch, { kind }] of wires) {
      const kept = this.wires.get(ch)?.kind === kind ? this.get(ch) : undefined;
      states[ch] = kept ?? { on: false, lvl: kind === "dimmer" ? 100 : 0, fault: "none" };
    }
    for (const ch of this.leases.keys()) if (!states[ch]?.on) this.endLease(ch);
    this.wires = wires;
    this.store.setState(states, true);
  }

  drive(ch: number, on: boolean, lvl?: number, asker: object | null = null): void {
    const wire = this.wires.get(ch);
    const state = this.get(ch);
    if (!wire || !state || (on && state.fault !== "none")) return;
    this.endLease(ch);
    if (on) {
      for (const [other, { groups }] of this.wires) {
        if (other !== ch && [...groups].some((group) => wire.groups.has(group)))
          this.drive(other, false);
      }
    }
    const level = wire.kind === "dimmer" ? (on && lvl) || state.lvl : on ? 100 : 0;
    this.update(ch, { ...state, on, lvl: level }, asker);
  }

  lease(ch: number, lvl: number, holder: object, seq: number, until: number): void {
    if (until <= this.host.up()) return;
    this.drive(ch, true, lvl, holder);
    if (this.get(ch)?.on) this.watch(ch, holder, seq, until);
  }

  renew(ch: number, holder: object, seq: number, until: number): void {
    const lease = this.leases.get(ch);
    if (lease?.holder === holder && lease.seq === seq && until > lease.until)
      this.watch(ch, holder, seq, until);
  }

  dropLeasesOf(holder: object): void {
    for (const [ch, lease] of this.leases) if (lease.holder === holder) this.drive(ch, false);
  }

  setFault(ch: number, fault: string): void {
    if (fault !== "none") this.drive(ch, false);
    const state = this.get(ch);
    if (state) this.update(ch, { ...state, fault }, null);
  }

  allOff(): void {
    for (const ch of this.wires.keys()) this.drive(ch, false);
  }

  private watch(ch: number, holder: object, seq: number, asked: number): void {
    this.endLease(ch);
    const until = Math.min(asked, this.host.up() + LONGEST_LEASE_MS);
    this.leases.set(ch, {
      holder,
      seq,
      until,
      cancel: this.host.at(until, () => this.drive(ch, false)),
    });
  }

  private endLease(ch: number): void {
    this.leases.get(ch)?.cancel();
    this.leases.delete(ch);
  }

  private update(ch: number, next: OutputState, asker: object | null): void {
    const state = this.get(ch);
    if (state?.on === next.on && state.lvl === next.lvl && state.fault === next.fault) return;
    this.store.setState({ [ch]: next });
    this.host.onChange(ch, next, asker);
  }
}
