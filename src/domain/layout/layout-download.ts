import { buf as crc32 } from "crc-32";
import type { Connection } from "../link/connection";
import type { Cancel } from "../ports/cancel";
import { layoutBytesAt } from "../protocol/packets";
import type { MessageOf } from "../protocol/unit-messages";
import type { LayoutProblem } from "./layout";
import { sizeProblem } from "./read-layout";

const FETCH_LIMIT_MS = 10_000;

export type DownloadResult =
  { ok: true; version: number; bytes: Uint8Array } | { ok: false; problem: LayoutProblem };

interface DownloadListener {
  onProgress(percent: number): void;
  onResult(result: DownloadResult): void;
}

interface BytesInHand {
  crc: number;
  bytes: Uint8Array;
  filled: number;
}

function percentOf({ bytes, filled }: BytesInHand): number {
  return Math.floor((100 * filled) / bytes.length);
}

/** Reads one unit's layout off the link. A fetch that is cut short leaves its bytes to the next. */
export class LayoutDownload {
  private inHand: BytesInHand | null = null;

  fetch(connection: Connection, { onProgress, onResult }: DownloadListener): void {
    let gained = false;
    let cancelStep: Cancel | undefined;

    const finish = (result: DownloadResult): void => {
      cancelStep?.();
      cancelDeadline();
      connection.off("closed", onClosed);
      onResult(result);
    };
    const fail = (problem: LayoutProblem): void => finish({ ok: false, problem });
    const onClosed = (): void => fail({ kind: "link-lost" });

    const setCursor = (): void => {
      const off = this.inHand?.filled ?? 0;
      cancelStep = connection.requests.send(
        { body: () => ({ op: "layout", off }), expects: "layout" },
        (result) => {
          if (result.kind === "answered") begin(result.answer, off);
          else if (result.kind === "no-response") setCursor();
          else if (result.kind === "refused") {
            // The offset itself may be what the unit objects to.
            this.inHand = null;
            fail(result);
          }
        },
      ).cancel;
    };

    const begin = ({ v: version, size, crc }: MessageOf<"layout">, cursor: number): void => {
      const problem = sizeProblem(size);
      if (problem) {
        fail(problem);
        return;
      }
      if (this.inHand?.crc !== crc || this.inHand.bytes.length !== size) {
        this.inHand = { crc, bytes: new Uint8Array(size), filled: 0 };
      }
      if (cursor === this.inHand.filled) read(this.inHand, version);
      else setCursor();
    };

    const read = (held: BytesInHand, version: number): void => {
      cancelStep = connection.queue.readLayout((packet) => {
        const bytes = packet && layoutBytesAt(packet, held.filled);
        if (!bytes) return setCursor();
        const wanted = bytes.subarray(0, held.bytes.length - held.filled);
        held.bytes.set(wanted, held.filled);
        held.filled += wanted.length;
        gained = true;
        if (held.filled < held.bytes.length) {
          onProgress(percentOf(held));
          return read(held, version);
        }
        this.inHand = null;
        if (crc32(held.bytes) >>> 0 === held.crc) finish({ ok: true, version, bytes: held.bytes });
        else fail({ kind: "damaged" });
      });
    };

    const cancelDeadline = connection.timers.after(FETCH_LIMIT_MS, () =>
      fail(
        gained && this.inHand
          ? { kind: "slow", percent: percentOf(this.inHand) }
          : { kind: "timed-out" },
      ),
    );
    connection.on("closed", onClosed);
    onProgress(this.inHand ? percentOf(this.inHand) : 0);
    setCursor();
  }
}
