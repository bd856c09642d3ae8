import type { ExpoConfig } from "expo/config";

export const PURPOSES = {
  en: {
    NSBluetoothAlwaysUsageDescription:
      "Auxhand uses Bluetooth to find your vehicle’s units and switch its equipment.",
    NSLocalNetworkUsageDescription:
      "Auxhand opens your gateway’s configuration page on the gateway’s own Wi-Fi.",
  },
  fr: {
    NSBluetoothAlwaysUsageDescription:
      "Auxhand utilise le Bluetooth pour trouver les boîtiers de votre véhicule et commander ses équipements.",
    NSLocalNetworkUsageDescription:
      "Auxhand ouvre la page de configuration de votre passerelle sur son propre Wi-Fi.",
  },
};

/** What the project template and the libraries' manifests would add, and the app never uses. */
export const BLOCKED_PERMISSIONS = [
  // Bluetooth on Android 11 and older keeps its own, version-limited entries for these two.
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.FOREGROUND_SERVICE_LOCATION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.gms.permission.CAR_FUEL",
  "com.google.android.gms.permission.CAR_MILEAGE",
  "com.google.android.gms.permission.CAR_SPEED",
];

/** The reasons cover what React Native and the Expo modules read on the device itself. */
export const PRIVACY_MANIFEST: NonNullable<ExpoConfig["ios"]>["privacyManifests"] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries({
    UserDefaults: "CA92.1",
    FileTimestamp: "C617.1",
    SystemBootTime: "35F9.1",
    DiskSpace: "E174.1",
  }).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};
