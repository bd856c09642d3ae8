import type { TFunction } from "i18next";
import { isEngaged } from "../domain/link/link-status";
import type { CarItem, CarScreen } from "../domain/ports/car-display";
import type { GlyphName } from "../presentation/icon-glyphs";
import { plainIcon } from "./car-icons";
import type { CarState } from "./car-state";

/** Why there are no controls to show, or null if there are. None sends the driver to the phone. */
export function plainScreen(t: TFunction, state: CarState): CarScreen | null {
  const { unit, lastGateway, link, layout, buttons } = state;
  const say = (
    glyph: GlyphName,
    title: string,
    detail: string,
    offer?: Omit<CarItem, "icon">,
  ): CarScreen => ({
    kind: "list",
    title: unit?.kind === "gateway" ? unit.name : t("common.appName"),
    items: [
      { title, detail, icon: plainIcon(glyph) },
      ...(offer ? [{ ...offer, icon: plainIcon("refresh") }] : []),
    ],
  });
  const connect = lastGateway && {
    title: t("car.connectTo", { name: lastGateway.name }),
    press: "connect",
  };
  const unavailable = t("car.unavailableDetail");

  if (unit?.kind === "controlUnit" && isEngaged(link)) {
    return say(
      "chip",
      t("car.controlUnit", { name: unit.name }),
      t("car.controlUnitDetail"),
      connect,
    );
  }
  if (!lastGateway) return say("router-wireless", t("car.noGateway"), t("car.noGatewayDetail"));
  if (unit?.kind !== "gateway" || !isEngaged(link)) {
    return say("bluetooth-off", t("link.phases.disconnected"), unavailable, connect);
  }
  if (link.phase !== "connected") {
    const detail = t(state.rebooting ? "car.updating" : "car.waitDetail");
    return say("bluetooth-connect", t(`link.phases.${link.phase}`), detail, {
      title: t("car.tryNow"),
      press: "connect",
    });
  }
  if (buttons.length > 0) return null;
  if (layout.layout) return say("view-grid-outline", t("layout.empty"), unavailable);
  if (layout.fetch.phase === "failed" && layout.fetch.problem.kind !== "slow") {
    return say("alert", t("layout.failed"), unavailable, {
      title: t("common.retry"),
      press: "refresh",
    });
  }
  return say("view-grid-outline", t("layout.loading"), t("car.waitDetail"));
}
