export type ForeignFile =
  | "archive"
  | "intel-hex"
  | "s-record"
  | "elf"
  | "uf2"
  | "esp"
  | "unsigned"
  | "web-page"
  | "unknown";

/** By their first bytes, read as Latin-1, because a file's name says nothing reliable. */
const SIGNATURES: ReadonlyArray<readonly [ForeignFile, (start: string) => boolean]> = [
  [
    "archive",
    (start) =>
      ["PK\x03\x04", "PK\x05\x06", "\x1f\x8b", "7z\xbc\xaf"].some((magic) =>
        start.startsWith(magic),
      ),
  ],
  ["intel-hex", (start) => /^(\xef\xbb\xbf)?\s*:[0-9a-f]{10}/i.test(start)],
  ["s-record", (start) => /^S[0-3][0-9A-Fa-f]{8}/.test(start)],
  ["elf", (start) => start.startsWith("\x7fELF")],
  ["uf2", (start) => start.startsWith("UF2\n")],
  ["web-page", (start) => /^(\xef\xbb\xbf)?\s*<(!doctype|html|\?xml)/i.test(start)],
  ["esp", (start) => start.startsWith("\xe9") && start.charCodeAt(1) <= 16],
  // An Arm vector table: a stack pointer in RAM, then a reset address in Thumb state.
  [
    "unsigned",
    (start) =>
      start.charCodeAt(3) === 0x20 && start.charCodeAt(2) < 0x20 && start.charCodeAt(4) % 2 === 1,
  ],
];

/** What a file that is no MCUboot image seems to be. */
export function recogniseForeignFile(bytes: Uint8Array): ForeignFile {
  const start = String.fromCharCode(...bytes.subarray(0, 64));
  return SIGNATURES.find(([, matches]) => matches(start))?.[0] ?? "unknown";
}
