import { sampleImage } from "../simulation/sample-image";

const BODY_BYTES = 650_000;

function update(): Uint8Array {
  return sampleImage({ version: "2.4.0", bodyBytes: BODY_BYTES });
}

/** Made on demand, so that no binary is kept in the repository. */
export const SAMPLE_FILES = {
  "gateway-2.4.0.bin": update,
  "small-2.4.1.bin": () => sampleImage({ version: "2.4.1", bodyBytes: 25_000 }),
  "older-2.2.0.bin": () => sampleImage({ version: "2.2.0", bodyBytes: 25_000 }),
  "damaged.bin": () => update().fill(0, 4000, 4016),
  "cut-off.bin": () => update().slice(0, BODY_BYTES / 2),
  "programmer.hex": () => new TextEncoder().encode(":020000040000FA\r\n:00000001FF\r\n"),
} satisfies Record<string, () => Uint8Array>;
