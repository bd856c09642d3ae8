import Constants from "expo-constants";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import type { Host } from "../../domain/ports/host";

export const deviceHost: Host = {
  appVersion: Constants.expoConfig?.version ?? "",
  system: Platform.select({
    ios: `iOS ${Platform.Version}`,
    android: `Android API ${Platform.Version}`,
    default: Platform.OS,
  }),
  feedbackAddress: Constants.expoConfig?.extra?.feedbackAddress || null,
  locales: () =>
    getLocales().map(({ languageCode, regionCode }) => ({
      language: languageCode ?? "",
      region: regionCode,
    })),
};
