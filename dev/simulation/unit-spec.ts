interface Weights {
  front: number;
  rear: number;
  max: number;
}

/** A unit as it leaves the converter's workshop. */
export interface UnitSpec {
  id: string;
  name: string;
  serial: string;
  kind: "controlUnit" | "gateway";
  system: 12 | 24;
  rssi: number;
  layoutText: string;
  weights?: Weights;
  pageUrl?: string;
}

/** What can be changed about a unit while it runs. */
export interface UnitConditions {
  inRange: boolean;
  ignoreCommands: boolean;
  stallLayout: boolean;
  /** Hangs up, once, when a layout read or a firmware upload passes this many bytes. */
  dropAtByte: number | null;
  volts: number;
  weights: Weights | null;
  scaleSilent: boolean;
  phonesAllowed: number;
  protocol: number;

  slotBytes: number;
  eraseMs: number;
  /** A new image crashes on its trial boot, so the old one comes back. */
  newImageCrashes: boolean;
}

export function healthyConditions(spec: UnitSpec): UnitConditions {
  return {
    inRange: true,
    ignoreCommands: false,
    stallLayout: false,
    dropAtByte: null,
    volts: spec.system === 24 ? 25.4 : 12.6,
    weights: spec.weights ?? null,
    scaleSilent: false,
    phonesAllowed: 1,
    protocol: 1,

    slotBytes: 1024 * 1024,
    eraseMs: 900,
    newImageCrashes: false,
  };
}
