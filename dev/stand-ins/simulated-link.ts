import { type Cancel, cancelAll } from "../../src/domain/ports/cancel";
import type { Clock } from "../../src/domain/ports/clock";
import {
  type ConnectRequest,
  LinkError,
  type RadioState,
  type Sighting,
  type UnitLink,
} from "../../src/domain/ports/unit-link";
import type { PhoneRadio, RadioConditions } from "../simulation/phone-radio";
import type { RadioLink } from "../simulation/radio-link";

function radioStateOf({ power, permitted }: RadioConditions): RadioState {
  return permitted ? power : "denied";
}

/** `UnitLink` over the simulated radio. */
export class SimulatedLink implements UnitLink {
  private link: RadioLink | null = null;
  private hangUp: Cancel | null = null;

  constructor(
    private readonly radio: PhoneRadio,
    private readonly clock: Clock,
  ) {}

  /** As on Android, a refused permission shows only when it is needed. */
  watchRadio(listener: (state: RadioState) => void): Cancel {
    return cancelAll(
      this.clock.setTimer(0, () => listener(this.radio.conditions.power)),
      this.radio.store.subscribe(({ power }, before) => {
        if (power !== before.power) listener(power);
      }),
    );
  }

  scan(onSighting: (sighting: Sighting) => void, onError: (error: LinkError) => void): Cancel {
    const state = radioStateOf(this.radio.conditions);
    if (state !== "on" || !this.radio.conditions.locationOn) {
      return this.clock.setTimer(0, () =>
        onError(new LinkError(state === "on" ? "location-off" : state)),
      );
    }
    return this.radio.listen(({ manufacturerData, ...heard }) =>
      onSighting({ ...heard, serialTail: new TextDecoder().decode(manufacturerData.subarray(2)) }),
    );
  }

  connect(unitId: string, { timeoutMs, onReached, onLost }: ConnectRequest): Promise<void> {
    if (this.hangUp) throw new Error("Connection attempts overlap");
    if (radioStateOf(this.radio.conditions) !== "on")
      return Promise.reject(this.failure("The radio is not on"));

    return new Promise((resolve, reject) => {
      let report: (error: LinkError) => void = reject;
      const end = (detail: string): void => {
        if (this.hangUp !== hangUp) return;
        const { link } = this;
        this.hangUp = this.link = null;
        stopDialling();
        link?.close();
        report(this.failure(detail));
      };
      const hangUp = (): void => {
        report = reject;
        end("Cancelled");
      };
      const reach = (link: RadioLink): void => {
        stopDialling();
        this.link = link;
        onReached();
        this.radio.discover(link).then(
          () => {
            report = onLost;
            resolve();
          },
          () => end("Discovery failed"),
        );
      };
      const stopDialling = cancelAll(
        this.radio.dial(unitId, reach, () => end("The unit disconnected")),
        this.clock.setTimer(timeoutMs, () => end("Connection timed out")),
      );
      this.hangUp = hangUp;
    });
  }

  async disconnect(): Promise<void> {
    this.hangUp?.();
  }

  subscribeToState(onPacket: (packet: Uint8Array) => void): Cancel {
    return this.link?.subscribe(onPacket) ?? (() => {});
  }

  writeCommand(packet: Uint8Array): Promise<void> {
    return this.use((link) => link.write(packet));
  }

  sendFirmwareChunk(packet: Uint8Array): Promise<void> {
    return this.use((link) => link.write(packet));
  }

  readLayout(): Promise<Uint8Array> {
    return this.use((link) => this.radio.read(link));
  }

  readRssi(): Promise<number> {
    return this.use(async (link) => this.radio.rssiOf(link.unit));
  }

  private use<T>(operation: (link: RadioLink) => Promise<T>): Promise<T> {
    if (!this.link) return Promise.reject(this.failure("Not connected"));
    return operation(this.link).catch((error: Error) => {
      throw error instanceof LinkError ? error : this.failure(error.message);
    });
  }

  private failure(detail: string): LinkError {
    const state = radioStateOf(this.radio.conditions);
    return new LinkError(state === "on" ? "unreachable" : state, detail);
  }
}
