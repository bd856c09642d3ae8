import type { Cancel } from "../ports/cancel";
import type { UnitLink } from "../ports/unit-link";
import { type AppMessage, encodeAppMessage } from "../protocol/app-messages";
import { packetSizeFor, SMALLEST_MTU, splitIntoParts } from "../protocol/packets";
import { type Timers, withDeadline } from "../time/timers";

const OPERATION_LIMIT_MS = 1000;
/** Ten a second, with room for the radio to bunch two together. */
const PACE_MS = 115;

export interface Outgoing {
  /** Called as the message leaves, so that one that had to wait carries the newest values. */
  compose(): AppMessage;
  /** Dimmer commands share one pace; other messages pass them while they wait. */
  paced?: boolean;
}

/** The next firmware packet, or null while there is none to send. */
type ChunkSource = () => Uint8Array | null;
type LayoutReader = (packet: Uint8Array | null) => void;
type Transport = Pick<UnitLink, "writeCommand" | "readLayout" | "sendFirmwareChunk">;

/** Keeps one GATT operation in flight: commands first, then layout reads, then firmware data. */
export class GattQueue {
  packetSize = packetSizeFor(SMALLEST_MTU);

  private readonly messages = new Set<Outgoing>();
  private readonly readers = new Set<LayoutReader>();
  private chunks: ChunkSource | null = null;
  private messageNumber = 0;
  private resting = false;
  private activity: "idle" | "draining" | "closed" = "idle";

  constructor(
    private readonly transport: Transport,
    private readonly timers: Timers,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** A message that is still waiting keeps its place. Cancelling removes it if it is unsent. */
  send(message: Outgoing): Cancel {
    this.messages.add(message);
    this.wake();
    return () => this.messages.delete(message);
  }

  /** The reader gets null when the read fails or hangs. */
  readLayout(reader: LayoutReader): Cancel {
    this.readers.add(reader);
    this.wake();
    return () => this.readers.delete(reader);
  }

  /** Draws on `source` whenever the radio is free. Call `wake` when it has more. */
  streamChunks(source: ChunkSource): Cancel {
    this.chunks = source;
    this.wake();
    return () => {
      if (this.chunks === source) this.chunks = null;
    };
  }

  wake(): void {
    if (this.activity !== "idle") return;
    this.activity = "draining";
    this.drain();
  }

  close(): void {
    this.activity = "closed";
    this.readers.clear();
  }

  private readonly drain = (): void => {
    if (this.activity === "closed") return;
    const work = this.startNext();
    if (work) void work.then(this.drain, this.recover);
    else this.activity = "idle";
  };

  private readonly recover = (error: unknown): void => {
    if (this.activity !== "closed") this.onError(error);
    this.drain();
  };

  private startNext(): Promise<void> | null {
    for (const message of this.messages) {
      if (!(message.paced && this.resting)) return this.write(message);
    }
    for (const reader of this.readers) return this.read(reader);
    const chunk = this.chunks?.();
    return chunk ? this.bounded(this.transport.sendFirmwareChunk(chunk)) : null;
  }

  private async write(message: Outgoing): Promise<void> {
    this.messages.delete(message);
    try {
      for (const packet of this.packetsOf(encodeAppMessage(message.compose()))) {
        // The transport may already belong to the next connection.
        if (this.activity === "closed") return;
        await this.bounded(this.transport.writeCommand(packet));
      }
    } finally {
      if (message.paced) this.rest();
    }
  }

  private async read(reader: LayoutReader): Promise<void> {
    let packet: Uint8Array | null = null;
    try {
      packet = await this.bounded(this.transport.readLayout());
    } finally {
      if (this.readers.delete(reader)) reader(packet);
    }
  }

  private packetsOf(bytes: Uint8Array): Uint8Array[] {
    if (bytes.length <= this.packetSize) return [bytes];
    return splitIntoParts(bytes, this.packetSize, this.messageNumber++ % 256);
  }

  private rest(): void {
    this.resting = true;
    this.timers.after(PACE_MS, () => {
      this.resting = false;
      this.wake();
    });
  }

  private bounded<T>(operation: Promise<T>): Promise<T> {
    return withDeadline(this.timers, OPERATION_LIMIT_MS, operation);
  }
}
