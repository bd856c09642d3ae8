import { AppState } from "react-native";
import type { Foreground } from "../../domain/ports/foreground";

export const appForeground: Foreground = {
  isActive: () => AppState.currentState === "active",
  watch(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};
