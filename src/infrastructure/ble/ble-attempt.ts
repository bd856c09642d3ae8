import { fromByteArray, toByteArray } from "base64-js";
import { Platform } from "react-native";
import { type BleManager, ConnectionPriority } from "react-native-ble-plx";
import type { Cancel } from "../../domain/ports/cancel";
import { type ConnectRequest, LinkError } from "../../domain/ports/unit-link";
import { GATT, PREFERRED_MTU } from "../../domain/protocol/gatt";
import type { BleRadio } from "./ble-radio";
import { regardless, toLinkError } from "./link-errors";

let transactions = 0;

/** One attempt at a unit and the link it leads to. Whatever reaches it after its end is dropped. */
export class BleAttempt {
  private phase: "waiting" | "dialling" | "connected" | "ended" = "waiting";
  private abort: ((error: LinkError) => void) | undefined;
  private stopWatching: Cancel | undefined;
  private unsettled: string | null = null;

  constructor(
    readonly unitId: string,
    private readonly radio: BleRadio,
    private readonly request: ConnectRequest,
  ) {}

  get hasEnded(): boolean {
    return this.phase === "ended";
  }

  /** `isWantedAgain` says whether a newer attempt is after the same unit. */
  open(isWantedAgain: () => boolean): Promise<void> {
    return new Promise((resolve, reject) => {
      this.abort = reject;
      this.establish(isWantedAgain).then(resolve, (error) => this.end(toLinkError(error)));
    });
  }

  async end(reason: LinkError = new LinkError("unreachable", "Cancelled")): Promise<void> {
    const dialled = this.phase === "dialling" || this.phase === "connected";
    this.phase = "ended";
    this.stopWatching?.();
    this.abort?.(reason);
    if (dialled) await regardless(this.radio.manager.cancelDeviceConnection(this.unitId));
  }

  subscribe(onPacket: (packet: Uint8Array) => void): Cancel {
    let wanted = true;
    const subscription = this.radio.manager.monitorCharacteristicForDevice(
      this.unitId,
      GATT.service,
      GATT.state,
      (error, state) => {
        // Removing the subscription reports an error too.
        if (!wanted) return;
        if (error) this.lose(toLinkError(error));
        else if (state?.value) onPacket(toByteArray(state.value));
      },
    );
    return () => {
      wanted = false;
      subscription.remove();
    };
  }

  async write(packet: Uint8Array): Promise<void> {
    await this.operate((manager, id) =>
      manager.writeCharacteristicWithoutResponseForDevice(
        this.unitId,
        GATT.service,
        GATT.command,
        fromByteArray(packet),
        id,
      ),
    );
  }

  async readLayout(): Promise<Uint8Array> {
    const { value } = await this.operate((manager, id) =>
      manager.readCharacteristicForDevice(this.unitId, GATT.service, GATT.layout, id),
    );
    return toByteArray(value ?? "");
  }

  async readRssi(): Promise<number> {
    const { rssi } = await this.radio.manager.readRSSIForDevice(this.unitId);
    if (rssi === null || rssi >= 0) throw new LinkError("unreachable", "No signal reading");
    return rssi;
  }

  private async establish(isWantedAgain: () => boolean): Promise<void> {
    const { unitId, request } = this;
    const manager = await this.radio.ready(request.mayPrompt);
    if (this.hasEnded) return;

    this.phase = "dialling";
    await manager.connectToDevice(unitId, {
      timeout: request.timeoutMs,
      ...(request.refreshServices && { refreshGatt: "OnConnected" }),
    });
    if (this.hasEnded) {
      // A late success would hold the unit against every other phone.
      if (!isWantedAgain()) await regardless(manager.cancelDeviceConnection(unitId));
      return;
    }

    this.watchForDisconnect(manager);
    request.onReached();
    await manager.discoverAllServicesAndCharacteristicsForDevice(unitId);
    if (Platform.OS === "android" && !this.hasEnded) {
      // As connect options, a refusal of either would fail the whole connection.
      await regardless(manager.requestMTUForDevice(unitId, PREFERRED_MTU));
      await regardless(manager.requestConnectionPriorityForDevice(unitId, ConnectionPriority.High));
    }
    if (!this.hasEnded) this.phase = "connected";
  }

  private async operate<T>(
    operation: (manager: BleManager, transactionId: string) => Promise<T>,
  ): Promise<T> {
    const { manager } = this.radio;
    // The caller has given up on the last operation, which must not run beside this one.
    if (this.unsettled) void regardless(manager.cancelTransaction(this.unsettled));
    const id = `auxhand-${++transactions}`;
    this.unsettled = id;
    try {
      return await operation(manager, id);
    } finally {
      if (this.unsettled === id) this.unsettled = null;
    }
  }

  private watchForDisconnect(manager: BleManager): void {
    const subscription = manager.onDeviceDisconnected(this.unitId, async (error) => {
      // The event names only the device, and may be the echo of an earlier attempt's end.
      if (await manager.isDeviceConnected(this.unitId).catch(() => false)) return;
      this.lose(error ? toLinkError(error) : new LinkError("unreachable", "The unit disconnected"));
    });
    this.stopWatching = () => subscription.remove();
  }

  private lose(error: LinkError): void {
    const wasConnected = this.phase === "connected";
    void this.end(error);
    if (wasConnected) this.request.onLost(error);
  }
}
