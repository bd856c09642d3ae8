import { Linking, Platform } from "react-native";
import type { SystemPage, SystemSettings } from "../../domain/ports/system-settings";

const ANDROID_INTENTS: Partial<Record<SystemPage, string>> = {
  bluetooth: "android.settings.BLUETOOTH_SETTINGS",
  location: "android.settings.LOCATION_SOURCE_SETTINGS",
};

export const deviceSettings: SystemSettings = {
  open(page) {
    // iOS lets an app open only its own page.
    const intent = Platform.OS === "android" && ANDROID_INTENTS[page];
    // A locked-down tablet may have no settings to open; the words beside the button still apply.
    (intent ? Linking.sendIntent(intent) : Linking.openSettings()).catch(() => {});
  },
};
