import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import app from "../app.config";

const { slug, scheme, version, extra, userInterfaceStyle } = app;

// Native settings stay with the root, which is what builds the development client.
const config: ExpoConfig = {
  name: "Auxhand workbench",
  slug,
  scheme,
  version,
  extra,
  userInterfaceStyle,
  platforms: ["web", "ios", "android"],
  web: { favicon: "../assets/identity/favicon.png" },
};

export default config;
