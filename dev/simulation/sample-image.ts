import { concatBytes } from "@noble/hashes/utils.js";
import { DIGESTS } from "./bootloader";
import { seededRandom } from "./seeded-random";

interface ImageRecipe {
  /** Such as "2.4.0" or "2.4.0+17". */
  version: string;
  bodyBytes: number;
  headerBytes?: number;
  hashType?: number;
  protectedTlvs?: boolean;
  encrypted?: boolean;
  /** Fills the file up to a slot's size with erased flash. */
  padTo?: number;
  seed?: number;
}

function tagged(tag: number, length: number, value: Uint8Array): Uint8Array {
  return concatBytes(Uint8Array.of(tag & 0xff, tag >> 8, length & 0xff, length >> 8), value);
}

function tlvArea(
  magic: number,
  entries: ReadonlyArray<[type: number, value: Uint8Array]>,
): Uint8Array {
  const body = concatBytes(...entries.map(([type, value]) => tagged(type, value.length, value)));
  return tagged(magic, body.length + 4, body);
}

/** An MCUboot image with a body of noise and a signature that is noise too. */
export function sampleImage(recipe: ImageRecipe): Uint8Array {
  const { bodyBytes, headerBytes = 512, hashType = 0x10, padTo = 0 } = recipe;
  const random = seededRandom(recipe.seed ?? 1);
  const noise = (length: number): Uint8Array => new Uint8Array(length).map(() => random() * 256);
  const guarded = recipe.protectedTlvs ? tlvArea(0x6908, [[0x50, noise(4)]]) : new Uint8Array();

  const [major = 0, minor = 0, patch = 0, build = 0] = recipe.version.split(/[.+]/).map(Number);
  const header = new DataView(new ArrayBuffer(headerBytes));
  header.setUint32(0, 0x96f3b83d, true);
  header.setUint16(8, headerBytes, true);
  header.setUint16(10, guarded.length, true);
  header.setUint32(12, bodyBytes, true);
  header.setUint32(16, recipe.encrypted ? 0x4 : 0, true);
  header.setUint8(20, major);
  header.setUint8(21, minor);
  header.setUint16(22, patch, true);
  header.setUint32(24, build, true);

  const signed = concatBytes(new Uint8Array(header.buffer), noise(bodyBytes), guarded);
  // An encrypted image carries the hash of its plain text, which nobody here has.
  const hash = DIGESTS[hashType]?.(recipe.encrypted ? noise(32) : signed) ?? noise(32);
  const image = concatBytes(
    signed,
    tlvArea(0x6907, [
      [0x01, noise(32)],
      [hashType, hash],
      [0x22, noise(71)],
    ]),
  );
  return concatBytes(image, new Uint8Array(Math.max(0, padTo - image.length)).fill(0xff));
}
