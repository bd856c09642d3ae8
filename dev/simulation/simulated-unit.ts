import { buf as crc32 } from "crc-32";
import { EventEmitter } from "eventemitter3";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Cancel } from "../../src/domain/ports/cancel";
import type { Clock } from "../../src/domain/ports/clock";
import { Flash } from "./flash";
import { Outputs } from "./outputs";
import { type UnitBody, weighReport } from "./unit-reports";
import { type PhoneSide, type SessionHost, UnitSession, type UnitTraffic } from "./unit-session";
import { healthyConditions, type UnitConditions, type UnitSpec } from "./unit-spec";
import { versionOf, wiringOf } from "./wiring";

const BOOT_MS = 2500;
const BLINK_MS = 3000;
/** So that a mix-up of the phone's clock with the unit's cannot go unnoticed. */
const UP_AT_START_MS = 51_000;

/** The other party: a control unit or gateway that speaks docs/protocol.md byte for byte. */
export class SimulatedUnit implements SessionHost {
  readonly store: StoreApi<UnitConditions>;
  readonly lamps = createStore(() => ({ phones: 0, blinking: false, booting: false }));
  readonly traffic = new EventEmitter<UnitTraffic>();
  readonly outputs: Outputs;
  readonly flash: Flash;
  readonly layoutFile = createStore<UnitBody["layout"]>(() => ({
    bytes: new Uint8Array(),
    version: 0,
    crc: 0,
  }));

  private readonly sessions = new Set<UnitSession>();
  private bootedAt: number;
  private clockRate = 1;
  private cancelBoot: Cancel | undefined;
  private cancelBlink: Cancel | undefined;

  constructor(
    readonly spec: UnitSpec,
    readonly clock: Clock,
  ) {
    this.store = createStore(() => healthyConditions(spec));
    this.bootedAt = clock.now() - UP_AT_START_MS;
    this.flash = new Flash(this);
    this.outputs = new Outputs({
      up: () => this.up(),
      at: (up, task) => clock.setTimer((up - this.up()) / this.clockRate, task),
      onChange: (ch, state, asker) => {
        for (const session of this.sessions)
          if (session !== asker) session.announce({ ch, ...state });
      },
    });
    this.loadLayout(spec.layoutText);
  }

  get conditions(): UnitConditions {
    return this.store.getState();
  }

  get layout(): UnitBody["layout"] {
    return this.layoutFile.getState();
  }

  get isAdvertising(): boolean {
    const { inRange, phonesAllowed } = this.conditions;
    return (
      inRange &&
      !this.lamps.getState().booting &&
      !this.flash.isBusy &&
      this.sessions.size < phonesAllowed
    );
  }

  up(): number {
    return (this.clock.now() - this.bootedAt) * this.clockRate;
  }

  /** 1.0001 runs 100 parts per million fast from now on. */
  setClockRate(rate: number): void {
    this.bootedAt = this.clock.now() - this.up() / rate;
    this.clockRate = rate;
  }

  set(changes: Partial<UnitConditions>): void {
    this.store.setState(changes);
    if ("weights" in changes || "scaleSilent" in changes) {
      for (const session of this.sessions) session.announce(weighReport(this));
    }
  }

  /** Serves the file byte for byte. One that cannot be read leaves the wiring as it was. */
  loadLayout(file: string | Uint8Array): void {
    const bytes = typeof file === "string" ? new TextEncoder().encode(file) : file;
    const text = new TextDecoder().decode(bytes);
    this.outputs.rewire(wiringOf(text) ?? this.outputs.wires);
    this.layoutFile.setState({
      bytes,
      version: versionOf(text) ?? this.layout.version + 1,
      crc: crc32(bytes) >>> 0,
    });
  }

  attach(phone: PhoneSide): UnitSession {
    const session = new UnitSession(this, phone);
    this.sessions.add(session);
    this.lamps.setState({ phones: this.sessions.size });
    return session;
  }

  detach(session: UnitSession): void {
    this.sessions.delete(session);
    session.end();
    this.lamps.setState({ phones: this.sessions.size });
  }

  blink(): void {
    this.cancelBlink?.();
    this.lamps.setState({ blinking: true });
    this.cancelBlink = this.clock.setTimer(BLINK_MS, () =>
      this.lamps.setState({ blinking: false }),
    );
  }

  hangUp(): void {
    for (const { phone } of this.sessions) phone.hangUp();
  }

  /** A power cut or a reset: no phone is told. */
  restart(): void {
    for (const session of this.sessions) {
      session.phone.vanish();
      this.detach(session);
    }
    this.outputs.allOff();
    this.flash.powerDown();
    this.lamps.setState({ booting: true });
    this.cancelBoot?.();
    this.cancelBoot = this.clock.setTimer(BOOT_MS, () => {
      this.bootedAt = this.clock.now();
      this.flash.boot();
      this.lamps.setState({ booting: false });
    });
  }
}
