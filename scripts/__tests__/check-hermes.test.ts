import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, test } from "vitest";

test("the Hermes check names each missing API, and not a look-alike of our own", () => {
  const folder = mkdtempSync(join(tmpdir(), "auxhand-"));
  const lines = [
    "[1].toSorted();",
    "new Intl.Segmenter();",
    "new AbortController().signal.reason;",
    "new Set([1]).values().map(String);",
    "Buffer.from('');",
    "export const window = { reason: 1 }.reason;",
  ];
  writeFileSync(join(folder, "sample.ts"), lines.join("\n"));
  const { status, stderr } = spawnSync(
    process.execPath,
    ["--import", "tsx", "scripts/check-hermes.ts", join(folder, "sample.ts")],
    { encoding: "utf8" },
  );
  rmSync(folder, { recursive: true });
  expect([status, [...new Set(stderr.match(/(?<=sample\.ts:)\d/g))]]).toEqual([
    1,
    ["1", "2", "3", "4", "5"],
  ]);
});
