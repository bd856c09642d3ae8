import { sha256, sha384, sha512 } from "@noble/hashes/sha2.js";
import { bytesToHex, type CHash } from "@noble/hashes/utils.js";
import { viewOf } from "../protocol/packets";
import { type ForeignFile, recogniseForeignFile } from "./foreign-files";

const IMAGE_MAGIC = 0x96f3b83d;
const PROTECTED_MAGIC = 0x6908;
const TLV_MAGIC = 0x6907;
const SMALLEST_HEADER = 32;
const TAG_AND_LENGTH = 4;
const ENCRYPTED_FLAGS = 0x4 | 0x8;
const HASH_BY_TLV: Readonly<Record<number, CHash>> = { 16: sha256, 17: sha384, 18: sha512 };

export type FileProblem =
  ForeignFile | "empty" | "too-large" | "unreadable" | "cut-off" | "damaged" | "no-hash";

export interface ImageStructure {
  version: string;
  /** Header, body and protected TLVs: what the hash TLV covers. */
  hashedLength: number;
  /** Up to the end of the TLVs. Padding and a boot trailer lie beyond. */
  length: number;
  hash: string;
  algorithm: CHash;
  encrypted: boolean;
}

/** Finds the parts of an MCUboot image, trusting no length in it. */
export function readImageStructure(bytes: Uint8Array): ImageStructure | FileProblem {
  const view = viewOf(bytes);
  const u16 = (at: number): number => view.getUint16(at, true);
  const u32 = (at: number): number => view.getUint32(at, true);

  if (bytes.length === 0) return "empty";
  if (bytes.length < 4 || u32(0) !== IMAGE_MAGIC) return recogniseForeignFile(bytes);
  if (bytes.length < SMALLEST_HEADER) return "cut-off";

  const [headerSize, protectedSize, bodySize, flags, build] = [
    u16(8),
    u16(10),
    u32(12),
    u32(16),
    u32(24),
  ];
  const bodyEnd = headerSize + bodySize;
  const hashedLength = bodyEnd + protectedSize;
  if (headerSize < SMALLEST_HEADER) return "damaged";
  if (bytes.length < hashedLength + TAG_AND_LENGTH) return "cut-off";
  if (protectedSize > 0 && (u16(bodyEnd) !== PROTECTED_MAGIC || u16(bodyEnd + 2) !== protectedSize))
    return "damaged";
  if (u16(hashedLength) !== TLV_MAGIC) return "damaged";

  const length = hashedLength + u16(hashedLength + 2);
  if (bytes.length < length) return "cut-off";

  let found: Pick<ImageStructure, "hash" | "algorithm"> | undefined;
  let at = hashedLength + TAG_AND_LENGTH;
  while (at + TAG_AND_LENGTH <= length) {
    const algorithm = HASH_BY_TLV[u16(at)];
    const end = at + TAG_AND_LENGTH + u16(at + 2);
    if (algorithm)
      found ??= { algorithm, hash: bytesToHex(bytes.subarray(at + TAG_AND_LENGTH, end)) };
    at = end;
  }
  if (at !== length) return "damaged";
  if (!found) return "no-hash";

  const version = `${bytes[20]}.${bytes[21]}.${u16(22)}${build > 0 ? `+${build}` : ""}`;
  return { version, hashedLength, length, encrypted: (flags & ENCRYPTED_FLAGS) !== 0, ...found };
}
