import { HybridAutoPlay, setIconFont } from "@iternio/react-native-auto-play";
import { Platform } from "react-native";
import { cancelAll } from "../../domain/ports/cancel";
import type { CarDisplay, CarSession } from "../../domain/ports/car-display";
import { buildTemplate } from "./car-templates";

// At load, not at first use: this also brings the library in, whose background task Android
// expects to be registered as soon as the bundle has run.
setIconFont("auxhand_icons");

const session: CarSession = {
  platform: Platform.OS === "ios" ? "carPlay" : "androidAuto",
  async show(screen, place, listener) {
    const { present, update } = buildTemplate(screen, place === "root", listener);
    await present();
    return update;
  },
  pop: () => HybridAutoPlay.popTemplate(false),
};

export const headUnit: CarDisplay = {
  watch(listener) {
    return cancelAll(
      // The library calls this at once if a car is connected already.
      HybridAutoPlay.addListener("didConnect", () => listener(session)),
      HybridAutoPlay.addListener("didDisconnect", () => listener(null)),
    );
  },
};
