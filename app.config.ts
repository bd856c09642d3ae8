import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import manifest from "./package.json";
import { BLOCKED_PERMISSIONS, PRIVACY_MANIFEST, PURPOSES } from "./plugins/privacy";
import { SCHEMES } from "./src/design-system/tokens/colours";

// The build settings; docs/building.md describes them.
const appId = process.env.AUXHAND_APP_ID || "app.auxhand.panel";
const carPlay = process.env.AUXHAND_CARPLAY === "1";
const feedbackAddress = process.env.AUXHAND_FEEDBACK_ADDRESS?.trim() || undefined;

/** Mail apps label a .bin as either of these. */
const FIRMWARE_TYPES = ["application/octet-stream", "application/macbinary"];

const config: ExpoConfig = {
  name: "Auxhand",
  slug: "auxhand",
  scheme: "auxhand",
  version: manifest.version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/identity/icon.png",
  locales: { en: { ios: PURPOSES.en }, fr: { ios: PURPOSES.fr } },
  extra: { carPlay, feedbackAddress },
  ios: {
    bundleIdentifier: appId,
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
    infoPlist: {
      ...PURPOSES.en,
      // A gateway serves its page over plain http.
      NSAppTransportSecurity: {
        NSAllowsLocalNetworking: true,
        NSAllowsArbitraryLoadsInWebContent: true,
      },
      RCTAsyncStorageExcludeFromBackup: true,
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "Gateway firmware",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: ["public.data"],
        },
      ],
    },
  },
  android: {
    package: appId,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      backgroundColor: SCHEMES.light.brand,
      foregroundImage: "./assets/identity/adaptive-icon.png",
      monochromeImage: "./assets/identity/adaptive-icon.png",
    },
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT"],
        data: FIRMWARE_TYPES.map((mimeType) => ({ scheme: "content", mimeType })),
      },
    ],
  },
  plugins: [
    ["react-native-ble-plx", { neverForLocation: true, modes: ["central"] }],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["expo-localization", { supportedLocales: ["en", "fr"] }],
    ["expo-sharing", { android: { enabled: true, singleShareMimeTypes: ["application/*"] } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/identity/splash.png",
        imageWidth: 128,
        backgroundColor: SCHEMES.light.page,
        dark: { backgroundColor: SCHEMES.dark.page },
      },
    ],
    [
      "expo-build-properties",
      {
        android: {
          usesCleartextTraffic: true,
          extraProguardRules:
            "-keep class com.margelo.nitro.swe.iternio.reactnativeautoplay.** { *; }",
        },
      },
    ],
    [
      "./plugins/with-car-display.ts",
      { carPlay, iconFont: "./assets/generated/auxhand_icons.ttf" },
    ],
  ],
};

export default config;
