import { concatBytes } from "@noble/hashes/utils.js";
import type { MessagePart } from "./packets";

const MESSAGE_LIMIT = 4096;
/** Enough to ride out reordering, and far fewer than the 256 after which a number returns. */
const MESSAGES_KEPT = 8;

interface Assembly {
  parts: Map<number, Uint8Array>;
  size: number;
  lastIndex: number | null;
  startedAt: number;
  finished: boolean;
}

type Joined =
  | { kind: "joined"; bytes: Uint8Array; startedAt: number }
  | { kind: "waiting" }
  | { kind: "too-long" };

/** Joins the parts of long messages, whatever order they come in and however often. */
export class PartJoiner {
  private readonly recent = new Map<number, Assembly>();

  add(part: MessagePart, arrivedAt: number): Joined {
    const assembly = this.recent.get(part.message) ?? this.begin(part.message, arrivedAt);
    if (assembly.finished || assembly.parts.has(part.index)) return { kind: "waiting" };

    assembly.parts.set(part.index, part.bytes);
    assembly.size += part.bytes.length;
    if (part.last) assembly.lastIndex = part.index;
    if (assembly.size > MESSAGE_LIMIT) {
      assembly.finished = true;
      return { kind: "too-long" };
    }
    if (assembly.lastIndex === null) return { kind: "waiting" };

    const ordered: Uint8Array[] = [];
    for (let index = 0; index <= assembly.lastIndex; index++) {
      const bytes = assembly.parts.get(index);
      if (!bytes) return { kind: "waiting" };
      ordered.push(bytes);
    }
    assembly.finished = true;
    return { kind: "joined", bytes: concatBytes(...ordered), startedAt: assembly.startedAt };
  }

  private begin(number: number, startedAt: number): Assembly {
    const assembly = { parts: new Map(), size: 0, lastIndex: null, startedAt, finished: false };
    this.recent.set(number, assembly);
    for (const oldest of this.recent.keys()) {
      if (this.recent.size <= MESSAGES_KEPT) break;
      this.recent.delete(oldest);
    }
    return assembly;
  }
}
