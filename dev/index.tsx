import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { startApp } from "../src/composition/start-app";
import type { Sound } from "../src/domain/ports/cues";
import { appForeground } from "../src/infrastructure/device/app-foreground";
import { deviceClipboard } from "../src/infrastructure/device/device-clipboard";
import { deviceHost } from "../src/infrastructure/device/device-host";
import { MixingSound } from "../src/infrastructure/device/mixing-sound";
import { systemClock } from "../src/infrastructure/device/system-clock";
import { deviceStorage } from "../src/infrastructure/storage/device-storage";
import { AppRoot } from "../src/navigation/app-root";
import { pickInBrowser } from "./stand-ins/browser-files";
import { pageViewOn } from "./stand-ins/framed-page";
import { makeTouchPhoneLike } from "./stand-ins/phone-like-touch";
import { SimulatedLink } from "./stand-ins/simulated-link";
import { scriptHandle } from "./workbench/script-handle";
import { Workbench } from "./workbench/workbench";
import { createWorld } from "./workbench/world";

const world = createWorld(systemClock);
const { phone, radio, car } = world;
globalThis.workbench = scriptHandle(world);

if (Platform.OS === "web") makeTouchPhoneLike();
appForeground.watch((inForeground) => phone.set({ inForeground }));

// The real adapter makes the click heard, and the simulated phone notes what it does to the music.
const speakers: readonly Sound[] = [new MixingSound(), phone.sound];
const onBoth = (action: (speaker: Sound) => void): void => speakers.forEach(action);

const starting = startApp({
  battery: phone.battery,
  car,
  clipboard: deviceClipboard,
  clock: systemClock,
  display: phone.display,
  files: { pick: pickInBrowser, watchShared: phone.watchShared },
  foreground: phone.foreground,
  haptics: phone.haptics,
  host: deviceHost,
  mail: phone.mail,
  sound: {
    enable: () => onBoth((speaker) => speaker.enable()),
    disable: () => onBoth((speaker) => speaker.disable()),
    play: (cue) => onBoth((speaker) => speaker.play(cue)),
  },
  storage: deviceStorage,
  systemSettings: phone.systemSettings,
  unitLink: new SimulatedLink(radio, systemClock),
});

const PageView = pageViewOn(phone);

registerRootComponent(
  (): ReactNode => (
    <Workbench
      world={world}
      renderApp={(textFactor) => (
        <AppRoot starting={starting} PageView={PageView} textFactor={textFactor} />
      )}
    />
  ),
);
