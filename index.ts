import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement, type ReactNode } from "react";
import { Platform } from "react-native";
import { startApp } from "./src/composition/start-app";
import { BleUnitLink } from "./src/infrastructure/ble/ble-unit-link";
import { headUnit } from "./src/infrastructure/car/head-unit";
import { createSceneForeground } from "./src/infrastructure/car/scene-foreground";
import { appForeground } from "./src/infrastructure/device/app-foreground";
import { deviceBattery } from "./src/infrastructure/device/device-battery";
import { deviceClipboard } from "./src/infrastructure/device/device-clipboard";
import { createDeviceDisplay } from "./src/infrastructure/device/device-display";
import { deviceFiles } from "./src/infrastructure/device/device-files";
import { deviceHaptics } from "./src/infrastructure/device/device-haptics";
import { deviceHost } from "./src/infrastructure/device/device-host";
import { deviceMail } from "./src/infrastructure/device/device-mail";
import { deviceSettings } from "./src/infrastructure/device/device-settings";
import { MixingSound } from "./src/infrastructure/device/mixing-sound";
import { systemClock } from "./src/infrastructure/device/system-clock";
import { WebPageView } from "./src/infrastructure/device/web-page-view";
import { deviceStorage } from "./src/infrastructure/storage/device-storage";
import { AppRoot } from "./src/navigation/app-root";

const hasCarPlayScenes = Platform.OS === "ios" && Constants.expoConfig?.extra?.carPlay === true;

// Outside any component, because a car can start the app without the phone's screens.
const starting = startApp({
  battery: deviceBattery,
  car: headUnit,
  clipboard: deviceClipboard,
  clock: systemClock,
  display: createDeviceDisplay(hasCarPlayScenes),
  files: deviceFiles,
  foreground: hasCarPlayScenes ? createSceneForeground() : appForeground,
  haptics: deviceHaptics,
  host: deviceHost,
  mail: deviceMail,
  sound: new MixingSound(),
  storage: deviceStorage,
  systemSettings: deviceSettings,
  unitLink: new BleUnitLink(systemClock),
});

registerRootComponent((): ReactNode => createElement(AppRoot, { starting, PageView: WebPageView }));
