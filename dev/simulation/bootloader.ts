import { sha256, sha384, sha512 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";

export interface BootImage {
  version: string;
  hash: string;
}

export const DIGESTS: Readonly<Record<number, (bytes: Uint8Array) => Uint8Array>> = {
  16: sha256,
  17: sha384,
  18: sha512,
};

/** The gateway's own look at a slot: null unless it holds a whole MCUboot image. */
export function inspectSlot(slot: Uint8Array): BootImage | null {
  const view = new DataView(slot.buffer);
  const u16 = (at: number): number => view.getUint16(at, true);
  const u32 = (at: number): number => view.getUint32(at, true);
  if (slot.length < 32 || u32(0) !== 0x96f3b83d) return null;

  const signed = u16(8) + u32(12) + u16(10);
  for (let at = signed + 4; at + 4 <= slot.length; at += 4 + u16(at + 2)) {
    const digest = DIGESTS[u16(at)];
    if (!digest) continue;
    const hash = bytesToHex(slot.subarray(at + 4, at + 4 + u16(at + 2)));
    const encrypted = (u32(16) & 0xc) !== 0;
    if (!encrypted && hash !== bytesToHex(digest(slot.subarray(0, signed)))) return null;
    return { hash, version: `${slot[20]}.${slot[21]}.${u16(22)}${u32(24) ? `+${u32(24)}` : ""}` };
  }
  return null;
}
