import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { Appearance } from "react-native";
import type { Display } from "../../domain/ports/display";

/** Keeps the splash up until the app hides it, so the first frame is already in the right theme. */
export function createDeviceDisplay(hasCarPlayScenes: boolean): Display {
  let claims = 0;
  // Android refuses a release while there is no activity, and a tag left over blocks every later claim.
  const unreleased = new Set<string>();
  const release = (tag: string): void => {
    unreleased.delete(tag);
    deactivateKeepAwake(tag).catch(() => unreleased.add(tag));
  };
  void preventAutoHideAsync();
  return {
    applyTheme(theme) {
      // React Native would ask CarPlay's scene for windows, which it has not, and crash.
      if (!hasCarPlayScenes) Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
    },
    hideSplash: hide,
    keepAwake() {
      const tag = `auxhand-${++claims}`;
      for (const leftOver of [...unreleased]) release(leftOver);
      activateKeepAwakeAsync(tag).catch(() => {});
      return () => release(tag);
    },
  };
}
