import type { i18n } from "i18next";
import { followCar } from "../car/car-visit";
import { followPresence } from "../domain/link/presence";
import { type Cancel, cancelAll } from "../domain/ports/cancel";
import { chooseLocale } from "../i18n/choose-locale";
import { createTranslator } from "../i18n/translator";
import type { Ports } from "./ports";
import { buildServices, type Services } from "./services";

export interface Auxhand extends Services {
  translator: i18n;
  /** The ports that screens use as they are. */
  device: Pick<Ports, "battery" | "clipboard" | "display" | "host" | "mail" | "systemSettings">;
  stop: Cancel;
}

/** Ports in, running app out. It needs no React tree, because a car can start the app without one. */
export async function startApp(ports: Ports): Promise<Auxhand> {
  const services = await buildServices(ports);
  const { link, claims, controls, preferences, scheduler } = services;
  const { foreground, display, host } = ports;

  const locale = (): string => chooseLocale(preferences.store.getState().language, host.locales());
  const translator = createTranslator(locale());
  const syncLanguage = (): void => {
    if (locale() !== translator.language) void translator.changeLanguage(locale());
  };

  display.applyTheme(preferences.store.getState().theme);
  const stop = cancelAll(
    followPresence({ link, claims, foreground, radio: ports.unitLink, timers: scheduler }),
    services.scanner.follow(foreground),
    services.cues.follow(services.notices),
    services.firmwareFile.followShared(link, services.units),
    // A new file starts a new story: the last job's outcome is no longer what the screen is about.
    services.firmwareFile.store.subscribe(({ status }, before) => {
      if (status !== before.status) services.firmware.dismiss();
    }),
    preferences.store.subscribe(({ theme, language }, before) => {
      if (theme !== before.theme) display.applyTheme(theme);
      if (language !== before.language) syncLanguage();
    }),
    foreground.watch((active) => (active ? syncLanguage() : controls.releaseAll())),
    services.garage.reopenLast(foreground),
    followCar(ports.car, { ...services, translator }),
    () => link.turnTo(null),
  );

  return { ...services, translator, device: ports, stop };
}
