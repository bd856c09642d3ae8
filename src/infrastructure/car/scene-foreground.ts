import { AutoPlayModules, HybridAutoPlay } from "@iternio/react-native-auto-play";
import { createStore } from "zustand/vanilla";
import type { Foreground } from "../../domain/ports/foreground";

/** With CarPlay's scenes, `AppState` says "active" while only the car shows the app. */
export function createSceneForeground(): Foreground {
  const active = createStore(() => false);
  HybridAutoPlay.addListenerRenderState(AutoPlayModules.App, (state) =>
    active.setState(state === "didAppear"),
  );
  return {
    isActive: active.getState,
    watch: (listener) => active.subscribe((now) => listener(now)),
  };
}
