import type { Cancel } from "../../domain/ports/cancel";
import type { Clock } from "../../domain/ports/clock";
import {
  type ConnectRequest,
  LinkError,
  type RadioState,
  type Sighting,
  type UnitLink,
} from "../../domain/ports/unit-link";
import { BleAttempt } from "./ble-attempt";
import { BleRadio } from "./ble-radio";
import { BleScans } from "./ble-scans";
import { toLinkError } from "./link-errors";

/** `UnitLink` on react-native-ble-plx. */
export class BleUnitLink implements UnitLink {
  private readonly radio = new BleRadio();
  private readonly scans: BleScans;
  private attempt: BleAttempt | null = null;

  constructor(clock: Clock) {
    this.scans = new BleScans(this.radio, clock);
  }

  watchRadio(listener: (state: RadioState) => void): Cancel {
    return this.radio.watch(listener);
  }

  scan(onSighting: (sighting: Sighting) => void, onError: (error: LinkError) => void): Cancel {
    return this.scans.start(onSighting, onError);
  }

  connect(unitId: string, request: ConnectRequest): Promise<void> {
    this.attempt = new BleAttempt(unitId, this.radio, request);
    return this.attempt.open(() => this.live?.unitId === unitId);
  }

  async disconnect(): Promise<void> {
    await this.attempt?.end();
  }

  subscribeToState(onPacket: (packet: Uint8Array) => void): Cancel {
    return this.live?.subscribe(onPacket) ?? (() => {});
  }

  writeCommand(packet: Uint8Array): Promise<void> {
    return this.use((attempt) => attempt.write(packet));
  }

  sendFirmwareChunk(packet: Uint8Array): Promise<void> {
    return this.writeCommand(packet);
  }

  readLayout(): Promise<Uint8Array> {
    return this.use((attempt) => attempt.readLayout());
  }

  readRssi(): Promise<number> {
    return this.use((attempt) => attempt.readRssi());
  }

  private get live(): BleAttempt | null {
    return this.attempt?.hasEnded ? null : this.attempt;
  }

  private use<T>(operation: (attempt: BleAttempt) => Promise<T>): Promise<T> {
    if (!this.live) return Promise.reject(new LinkError("unreachable", "Not connected"));
    return operation(this.live).catch((error) => Promise.reject(toLinkError(error)));
  }
}
