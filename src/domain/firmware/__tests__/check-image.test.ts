import { createHash } from "node:crypto";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { sampleImage } from "../../../../dev/simulation/sample-image";
import { checkImage } from "../check-image";
import { compareVersions } from "../versions";

const check = (bytes) => checkImage(bytes, async () => {});
const recipes = fc.record({
  version: fc
    .tuple(fc.nat(255), fc.nat(255), fc.nat(65_535), fc.nat())
    .map(([a, b, c, build]) => `${a}.${b}.${c}${build ? `+${build}` : ""}`),
  bodyBytes: fc.nat(50_000),
  headerBytes: fc.constantFrom(32, 512, 1024),
  hashType: fc.constantFrom(0x10, 0x11, 0x12),
  protectedTlvs: fc.boolean(),
});

test("every ordinary image is accepted, and is sent without its padding", async () => {
  await fc.assert(
    fc.asyncProperty(recipes, fc.boolean(), async (recipe, encrypted) => {
      const bare = sampleImage({ ...recipe, encrypted });
      const { image } = await check(sampleImage({ ...recipe, encrypted, padTo: 65_536 }));
      expect([image.version, image.bytes.length, image.sha]).toEqual([
        recipe.version,
        bare.length,
        createHash("sha256").update(bare).digest("hex"),
      ]);
    }),
  );
});

test("an image cut off anywhere after its magic is named as cut off", async () => {
  await fc.assert(
    fc.asyncProperty(recipes, fc.nat(), async (recipe, cut) => {
      const bytes = sampleImage(recipe);
      expect(await check(bytes.subarray(0, bytes.length - 1 - (cut % (bytes.length - 4))))).toEqual(
        { ok: false, problem: "cut-off" },
      );
    }),
  );
});

test("one flipped bit in the header or body is never accepted", async () => {
  await fc.assert(
    fc.asyncProperty(
      recipes,
      fc.oneof(fc.nat(31), fc.nat()),
      fc.nat(7),
      async (recipe, at, bit) => {
        const bytes = sampleImage(recipe);
        bytes[at % (recipe.headerBytes + recipe.bodyBytes)] ^= 1 << bit;
        // An image that now claims to be encrypted is the gateway's to check.
        fc.pre((bytes[16] & 0xc) === 0);
        expect((await check(bytes)).ok).toBe(false);
      },
    ),
    { numRuns: 400 },
  );
});

test.each([
  ["empty", ""],
  ["archive", "PK\x03\x04\x14\x00"],
  ["intel-hex", "\xef\xbb\xbf:020000040000fa\r\n"],
  ["s-record", "S00600004844521B"],
  ["elf", "\x7fELF\x01\x01"],
  ["uf2", "UF2\nWQ]\x9e"],
  ["esp", "\xe9\x05\x02\x20"],
  ["unsigned", "\x00\x80\x00\x20\xc1\x01\x00\x08"],
  ["web-page", "\n<!DOCTYPE html>"],
  ["unknown", "%PDF-1.7"],
])("a file that is %s is named as that", async (problem, start) => {
  expect(await check(Buffer.from(start, "latin1"))).toEqual({ ok: false, problem });
});

test("an image without a hash is refused", async () => {
  expect(
    (await check(sampleImage({ version: "1.0.0", bodyBytes: 64, hashType: 0x70 }))).problem,
  ).toBe("no-hash");
});

test("hashing pauses every 16 KiB", async () => {
  const breathe = vi.fn(async () => {});
  await checkImage(sampleImage({ version: "1.0.0", bodyBytes: 650_000 }), breathe);
  expect(breathe).toHaveBeenCalledTimes(40);
});

test.each([
  ["2.10.0", "2.9.9", "newer"],
  ["2.3.1+2", "v2.3.1", "newer"],
  ["2.3.0", "2.3", "same"],
  ["0.0.0", "2.3.1", "older"],
  ["2.4.0", "nightly", "unknown"],
])("%s against %s is %s", (offered, current, expected) => {
  expect(compareVersions(offered, current)).toBe(expected);
});
