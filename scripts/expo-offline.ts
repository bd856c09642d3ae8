import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";

const OFFLINE = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

/** Runs Expo's command line in that project without the network, and gives its exit code. */
export function runExpo(project: string, args: readonly string[]): number {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const env = { ...process.env, ...OFFLINE };
  return (
    spawnSync(process.execPath, [cli, ...args], { cwd: project, env, stdio: "inherit" }).status ?? 1
  );
}
