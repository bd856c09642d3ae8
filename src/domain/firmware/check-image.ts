import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { type FileProblem, readImageStructure } from "./image-structure";

export const FILE_BYTE_LIMIT = 16 * 1024 * 1024;
/** A few milliseconds of hashing on Hermes. */
const SLICE_BYTES = 16 * 1024;

export interface FirmwareImage {
  version: string;
  /** What is sent: the file without its padding. */
  bytes: Uint8Array;
  /** SHA-256 of `bytes`, which names the upload. */
  sha: string;
  /** The hash TLV, which a gateway reports once it runs this image. */
  hash: string;
}

type ImageCheck = { ok: true; image: FirmwareImage } | { ok: false; problem: FileProblem };

/** `breathe` is awaited between slices, with the share done so far, so the screen stays alive. */
export async function checkImage(
  file: Uint8Array,
  breathe: (done: number) => Promise<void>,
): Promise<ImageCheck> {
  const structure = file.length > FILE_BYTE_LIMIT ? "too-large" : readImageStructure(file);
  if (typeof structure === "string") return { ok: false, problem: structure };
  const { version, hashedLength, length, hash, algorithm, encrypted } = structure;

  // The usual SHA-256 image needs one pass for both hashes.
  const whole = sha256.create();
  const other = algorithm === sha256 || encrypted ? null : algorithm.create();
  for (let at = 0; at < hashedLength; at += SLICE_BYTES) {
    const slice = file.subarray(at, Math.min(at + SLICE_BYTES, hashedLength));
    whole.update(slice);
    other?.update(slice);
    await breathe(at / hashedLength);
  }

  // Only the gateway can check an encrypted body.
  if (!encrypted && bytesToHex((other ?? whole.clone()).digest()) !== hash)
    return { ok: false, problem: "damaged" };
  const sha = bytesToHex(whole.update(file.subarray(hashedLength, length)).digest());
  return { ok: true, image: { version, bytes: file.subarray(0, length), sha, hash } };
}
