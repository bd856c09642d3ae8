import { readdirSync, readFileSync } from "node:fs";
import { runExpo } from "./expo-offline";

// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
runExpo(".", [
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--source-maps",
  ...bytecode,
]);

for (const platform of ["ios", "android"]) {
  const folder = `dist/_expo/static/js/${platform}`;
  const maps = readdirSync(folder).filter((name) => name.endsWith(".map"));
  const sources: string[] = maps.flatMap(
    (name) => JSON.parse(readFileSync(`${folder}/${name}`, "utf8")).sources,
  );
  const strays = sources.filter((source) =>
    /^\/?(dev|test|bench)\/|^\/?src\/.*__tests__/.test(source),
  );

  if (!sources.some((source) => /^\/?src\/infrastructure\/ble\//.test(source)))
    throw new Error(`The ${platform} bundle lacks the Bluetooth adapter`);
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
