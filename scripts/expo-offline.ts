import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";

export const OFFLINE = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

/** Runs Expo's command line in that project without the network. If it fails, so does this process. */
export function runExpo(project: string, args: readonly string[], output?: "quiet"): void {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const { status } = spawnSync(process.execPath, [cli, ...args], {
    cwd: project,
    env: { ...process.env, ...OFFLINE },
    stdio: ["inherit", output ? "ignore" : "inherit", "inherit"],
  });
  if (status !== 0) process.exit(status ?? 1);
}
