import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { parse } from "plist";
import { afterAll } from "vitest";
import { OFFLINE } from "../../scripts/expo-offline";

/** Generates both native projects in a scratch copy, which needs no native SDK. */
export function prebuild(settings) {
  const folder = mkdtempSync(join(tmpdir(), "auxhand-"));
  afterAll(() => rmSync(folder, { recursive: true }));
  for (const path of [
    "package.json",
    "app.config.ts",
    "plugins",
    "assets",
    "src/design-system/tokens",
  ])
    cpSync(path, join(folder, path), { recursive: true });
  symlinkSync(resolve("node_modules"), join(folder, "node_modules"), "junction");

  const env = { ...process.env, ...OFFLINE, AUXHAND_APP_ID: "", AUXHAND_CARPLAY: "", ...settings };
  const args = [
    "prebuild",
    "--no-install",
    "--template",
    resolve("node_modules/expo/template.tgz"),
  ];
  execFileSync(process.execPath, [resolve("node_modules/expo/bin/cli"), ...args], {
    cwd: folder,
    env,
    stdio: "pipe",
  });

  const read = (path) => readFileSync(join(folder, path), "utf8");
  return { read, plist: (name) => parse(read(`ios/Auxhand/${name}`)) };
}
