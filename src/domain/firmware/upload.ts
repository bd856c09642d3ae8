import type { Connection } from "../link/connection";
import type { Cancel } from "../ports/cancel";
import { type ChunkAck, FIRMWARE_HEADER, firmwarePacket } from "../protocol/packets";

const WINDOW_CHUNKS = 16;
const STALL_MS = 1500;
const STALLS_ALLOWED = 5;

interface UploadPlan {
  bytes: Uint8Array;
  /** The offset that the gateway already holds. */
  from: number;
  /** How many chunks may be unacknowledged. */
  window?: number;
  onProgress(acknowledged: number): void;
  onEnd(end: "complete" | "stalled"): void;
}

/** Streams chunks ahead of their acknowledgements, and goes back to where the gateway missed one. */
export function upload(connection: Connection, plan: UploadPlan): Cancel {
  const { queue, timers } = connection;
  const { bytes, from, window = WINDOW_CHUNKS } = plan;
  const chunkSize = queue.packetSize - FIRMWARE_HEADER;
  let acknowledged = from;
  let next = from;
  let lastMiss: ChunkAck | null = null;
  let progressAt = timers.now();
  let stalls = 0;

  const nextChunk = (): Uint8Array | null => {
    if (next >= bytes.length || next - acknowledged >= window * chunkSize) return null;
    const offset = next;
    next = Math.min(offset + chunkSize, bytes.length);
    return firmwarePacket(offset, bytes.subarray(offset, next));
  };

  const onAck = (ack: ChunkAck): void => {
    const { wanted, answered } = ack;
    if (wanted < acknowledged || wanted > bytes.length) return;
    if (wanted > acknowledged) {
      acknowledged = wanted;
      next = Math.max(next, wanted);
      progressAt = timers.now();
      stalls = 0;
      plan.onProgress(wanted);
    }
    if (answered > wanted) {
      // Every chunk behind a gap reports it. A falling offset means the second pass missed too.
      if (lastMiss?.wanted !== wanted || answered < lastMiss.answered) next = wanted;
      lastMiss = ack;
    }
    if (acknowledged === bytes.length) end("complete");
    else queue.wake();
  };

  const watchProgress = (): void => {
    if (timers.now() - progressAt >= STALL_MS) {
      if (++stalls === STALLS_ALLOWED) {
        end("stalled");
        return;
      }
      progressAt = timers.now();
      next = acknowledged;
      queue.wake();
    }
    stopWatching = timers.after(progressAt + STALL_MS - timers.now(), watchProgress);
  };

  const stop = (): void => {
    stopStreaming();
    stopWatching();
    connection.off("chunkAck", onAck);
  };
  const end: UploadPlan["onEnd"] = (how) => {
    stop();
    plan.onEnd(how);
  };

  connection.on("chunkAck", onAck);
  let stopWatching = timers.after(STALL_MS, watchProgress);
  const stopStreaming = queue.streamChunks(nextChunk);
  return stop;
}
