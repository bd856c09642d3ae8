import type { TFunction } from "i18next";
import type { PanelButton } from "../domain/layout/resolve-panel";
import type { CarItem, CarScreen } from "../domain/ports/car-display";
import { noticeWords } from "../presentation/notice-words";
import { faultOf, tileView } from "../presentation/tile-view";
import { plainIcon, stateIcon } from "./car-icons";
import type { CarState } from "./car-state";
import { CAR_LIMITS, paginate } from "./paginate";
import { plainScreen } from "./plain-screen";

const WHOLE_LAYOUT = -1;

function controlScreens(
  t: TFunction,
  { platform, unit, buttons, channels, openList }: CarState,
): CarScreen[] {
  const title = unit?.name ?? t("common.appName");
  const { grid, lists, hidden } = paginate(buttons, platform);
  const fitsOneList = buttons.length <= CAR_LIMITS[platform].list;

  const item = (button: PanelButton): CarItem => {
    const view = tileView(t, button, channels[button.channel], true);
    return {
      title: button.label,
      detail: view.words,
      icon: stateIcon(view, button.colour),
      press: `button:${button.id}`,
    };
  };
  const opener = (list: PanelButton[], index: number): CarItem => {
    const first = grid.length + index * CAR_LIMITS[platform].list + 1;
    // A fault inside a list shows on the cell that opens it.
    const faulty = list.find((button) => !button.review && faultOf(channels[button.channel]));
    return {
      title:
        lists.length === 1
          ? t("car.more")
          : t("car.range", { first, last: first + list.length - 1 }),
      icon: faulty ? item(faulty).icon : plainIcon("format-list-bulleted"),
      press: `list:${index}`,
    };
  };

  const tool = fitsOneList
    ? { icon: plainIcon("format-list-bulleted"), press: `list:${WHOLE_LAYOUT}` }
    : undefined;
  const screens: CarScreen[] = [
    { kind: "grid", title, items: [...grid.map(item), ...lists.map(opener)], tool },
  ];
  const listed =
    openList === WHOLE_LAYOUT && fitsOneList ? buttons : lists[openList ?? WHOLE_LAYOUT];
  if (listed) {
    const rest =
      hidden > 0 && listed === lists.at(-1)
        ? [{ title: t("car.notShown", { count: hidden }), icon: plainIcon("information") }]
        : [];
    screens.push({ kind: "list", title, items: [...listed.map(item), ...rest] });
  }
  return screens;
}

function alertScreen(t: TFunction, alert: NonNullable<CarState["alert"]>): CarScreen {
  const dismiss = (title: string): CarItem => ({
    title,
    icon: plainIcon("close"),
    press: "dismiss",
  });
  if (alert.kind === "notice") {
    const { title, detail } = noticeWords(t, alert.notice);
    return { kind: "alert", title: `${title} · ${detail}`, items: [dismiss(t("car.ok"))] };
  }
  const { verb, button } = alert.intent;
  const confirm = { title: t(`car.confirm.${verb}`), icon: plainIcon("check"), press: "confirm" };
  return {
    kind: "alert",
    title: t(`car.ask.${verb}`, { label: button.label }),
    items: [confirm, dismiss(t("common.cancel"))],
  };
}

/** The car's stack of screens for this state, from the root up. */
export function carScreens(t: TFunction, state: CarState): CarScreen[] {
  const screens: CarScreen[] = [];
  // Android Auto closes an app after five templates and refunds only popped ones. Above a root
  // that never changes, every change is a pop and a push, so a flapping link cannot use them up.
  if (state.platform === "androidAuto") {
    const items = [
      { title: t("car.showControls"), icon: plainIcon("view-grid-outline"), press: "controls" },
    ];
    screens.push({ kind: "list", title: t("common.appName"), items });
    if (state.atHome) return screens;
  }
  const plain = plainScreen(t, state);
  screens.push(...(plain ? [plain] : controlScreens(t, state)));
  if (state.alert) screens.push(alertScreen(t, state.alert));
  return screens;
}
