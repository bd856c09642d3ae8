import type { Cancel } from "./cancel";

export type RadioState = "on" | "off" | "denied" | "unsupported";

export type LinkErrorCode =
  | Exclude<RadioState, "on">
  /** Android 11 and older cannot scan with location services off. */
  | "location-off"
  /** The system would not start a scan. */
  | "scan-failed"
  | "pairing-refused"
  /** The phone holds a bond that the unit has forgotten. */
  | "stale-bond"
  /** Out of range, switched off, held by another phone, or gone in mid-operation. */
  | "unreachable";

/** The only error a `UnitLink` rejects with or reports. */
export class LinkError extends Error {
  readonly code: LinkErrorCode;

  constructor(code: LinkErrorCode, detail: string = code) {
    super(detail);
    this.name = "LinkError";
    this.code = code;
  }
}

export interface Sighting {
  id: string;
  /** Null until the scan response is heard. */
  name: string | null;
  /** The last six characters of the serial number. */
  serialTail: string | null;
  rssi: number;
}

export interface ConnectRequest {
  /** How long the phone's own stack looks for the unit; this runs with JS timers stopped too. */
  timeoutMs: number;
  /** Whether a permission dialog may open. Only an attempt the user started may open one. */
  mayPrompt: boolean;
  /** Drops the phone's cached handles, which a firmware update makes stale. */
  refreshServices: boolean;
  /** The radio link is up and discovery is under way. */
  onReached(): void;
  /** The link ended after `connect` resolved, other than through `disconnect`. At most once. */
  onLost(error: LinkError): void;
}

/**
 * Moves packets to and from one unit at a time, and nothing more. The caller keeps one GATT
 * operation in flight; starting another abandons one that has hung.
 */
export interface UnitLink {
  /** Reports the settled state, then every change. On iOS that starts with the first scan or connect. */
  watchRadio(listener: (state: RadioState) => void): Cancel;
  /** Asks for permission if needed. Repeats a unit as it is heard again. An error ends the scan. */
  scan(onSighting: (sighting: Sighting) => void, onError: (error: LinkError) => void): Cancel;
  /** Resolves once the service is discovered. A failed attempt leaves nothing open. */
  connect(unitId: string, request: ConnectRequest): Promise<void>;
  /** Ends the link, or the attempt under way, which then rejects. Never rejects itself. */
  disconnect(): Promise<void>;
  subscribeToState(onPacket: (packet: Uint8Array) => void): Cancel;
  /** Resolves when the phone's stack has taken the packet, which says nothing of delivery. */
  writeCommand(packet: Uint8Array): Promise<void>;
  sendFirmwareChunk(packet: Uint8Array): Promise<void>;
  /** On a link without a bond this makes the phone pair, and settles when pairing does. */
  readLayout(): Promise<Uint8Array>;
  /** Not a GATT operation: it may run beside one. */
  readRssi(): Promise<number>;
}
