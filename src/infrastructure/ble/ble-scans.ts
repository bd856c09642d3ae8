import { toByteArray } from "base64-js";
import { Platform } from "react-native";
import { type Device, ScanMode } from "react-native-ble-plx";
import type { Cancel } from "../../domain/ports/cancel";
import type { Clock } from "../../domain/ports/clock";
import type { LinkError, Sighting } from "../../domain/ports/unit-link";
import { GATT } from "../../domain/protocol/gatt";
import type { BleRadio } from "./ble-radio";
import { regardless, toLinkError } from "./link-errors";

/** Android fails the sixth start within 30 s. */
const STARTS_ALLOWED = 5;
const START_WINDOW_MS = 30_500;
const COMPANY_ID_BYTES = 2;

function sightingOf({ id, localName, name, manufacturerData }: Device, rssi: number): Sighting {
  const tail =
    manufacturerData &&
    new TextDecoder().decode(toByteArray(manufacturerData).subarray(COMPANY_ID_BYTES));
  // `name` is the system's cached copy, which outlives a renaming.
  return { id, name: localName ?? name, serialTail: tail || null, rssi };
}

export class BleScans {
  private starts: number[] = [];

  constructor(
    private readonly radio: BleRadio,
    private readonly clock: Clock,
  ) {}

  start(onSighting: (sighting: Sighting) => void, onError: (error: LinkError) => void): Cancel {
    let wanted = true;
    let undo: Cancel | undefined;

    const stop = (): void => {
      if (wanted) undo?.();
      wanted = false;
    };
    const fail = (error: unknown): void => {
      if (!wanted) return;
      stop();
      onError(toLinkError(error, "scan-failed"));
    };
    const begin = (): void => {
      const { manager } = this.radio;
      this.starts = [...this.starts, this.clock.now()].slice(-STARTS_ALLOWED);
      undo = () => void regardless(manager.stopDeviceScan());
      manager
        .startDeviceScan(
          [GATT.service],
          { allowDuplicates: true, scanMode: ScanMode.LowLatency },
          (error, device) => {
            if (error) fail(error);
            // iOS gives 127 when it has no reading.
            else if (device?.rssi && device.rssi < 0) onSighting(sightingOf(device, device.rssi));
          },
        )
        .catch(fail);
    };

    this.radio.ready(true).then(() => {
      if (wanted) undo = this.clock.setTimer(this.waitMs(), begin);
    }, fail);
    return stop;
  }

  private waitMs(): number {
    const oldest = this.starts.at(-STARTS_ALLOWED);
    if (Platform.OS !== "android" || oldest === undefined) return 0;
    return Math.max(0, oldest + START_WINDOW_MS - this.clock.now());
  }
}
