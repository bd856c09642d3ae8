import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { Appearance } from "react-native";
import type { Display } from "../../domain/ports/display";

/** Keeps the splash up until the app hides it, so the first frame is already in the right theme. */
export function createDeviceDisplay(): Display {
  let claims = 0;
  void preventAutoHideAsync();
  return {
    applyTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
    hideSplash: hide,
    keepAwake() {
      const tag = `auxhand-${++claims}`;
      // Both reject on Android while there is no activity, and so no screen to keep on.
      activateKeepAwakeAsync(tag).catch(() => {});
      return () => void deactivateKeepAwake(tag).catch(() => {});
    },
  };
}
