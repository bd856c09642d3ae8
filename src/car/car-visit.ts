import type { i18n } from "i18next";
import { createStore } from "zustand/vanilla";
import type { Controls } from "../domain/controls/controls";
import type { Cues } from "../domain/controls/cues";
import type { FirmwareUpdater } from "../domain/firmware/firmware-updater";
import type { Layouts } from "../domain/layout/layouts";
import type { Panel } from "../domain/layout/panel";
import type { LinkClaims } from "../domain/link/claims";

import type { LinkSupervisor } from "../domain/link/supervisor";
import { type CommandNotice, isCommandNotice, type Notices } from "../domain/notices";
import { type Cancel, cancelAll } from "../domain/ports/cancel";
import type { CarDisplay, CarScreen, CarSession } from "../domain/ports/car-display";
import { TimerScope, type Timers } from "../domain/time/timers";
import type { Garage } from "../domain/units/garage";
import type { SavedUnits } from "../domain/units/saved-units";
import { type CarIntent, intentOf } from "./car-intent";
import { carScreens } from "./car-screens";
import type { CarPlace, CarState } from "./car-state";
import { ScreenStack } from "./screen-stack";

/** How long a notice stays, and more than a command takes to fail even with timers stopped. */
const NOTICE_MS = 7000;

interface CarContext {
  claims: LinkClaims;
  controls: Controls;
  cues: Cues;
  firmware: FirmwareUpdater;
  garage: Garage;
  layouts: Layouts;
  link: LinkSupervisor;
  notices: Notices;
  panel: Panel;
  scheduler: Timers;
  translator: i18n;
  units: SavedUnits;
}

export function followCar(display: CarDisplay, app: CarContext): Cancel {
  let visit: CarVisit | null = null;
  const onSession = (session: CarSession | null): void => {
    visit?.end();
    visit = session && new CarVisit(session, app);
  };
  return cancelAll(display.watch(onSession), () => onSession(null));
}

/** The app's side of one connection to a car: what it shows, and what its presses do. */
class CarVisit {
  readonly end: Cancel;
  private readonly timers: TimerScope;
  private commandedAt = Number.NEGATIVE_INFINITY;
  private readonly place = createStore<CarPlace>(() => ({
    atHome: false,
    openList: null,
    alert: null,
  }));

  constructor(
    private readonly session: CarSession,
    private readonly app: CarContext,
  ) {
    const { link, notices, translator, cues } = app;
    this.timers = new TimerScope(app.scheduler);
    const stack = new ScreenStack(session, {
      wanted: () => carScreens(translator.t, this.state()),
      onPress: (press) => this.press(press),
      onLeave: (depth, screen) => this.leave(depth, screen),
    });
    const sync = (): void => {
      this.dropStaleQuestion();
      void stack.sync();
    };
    const sources = [link, app.units, app.layouts, app.panel, app.controls, app.firmware];

    cues.mute(true);
    translator.on("languageChanged", sync);
    this.end = cancelAll(
      ...[this.place, ...sources.map(({ store }) => store)].map((store) => store.subscribe(sync)),
      notices.store.subscribe(
        ({ latest }) => latest && isCommandNotice(latest) && this.tell(latest),
      ),
      app.panel.store.subscribe(({ buttons }, before) => {
        if (buttons.length !== before.buttons.length) this.place.setState({ openList: null });
      }),
      () => this.timers.dispose(),
      () => translator.off("languageChanged", sync),
      () => stack.close(),
      () => cues.mute(false),
      app.claims.take(),
    );
    // A unit that the user has open keeps its place, even while its link is down.
    if (link.status.phase === "disconnected" || app.garage.lastGateway()?.id === link.unitId)
      this.connect();
    sync();
  }

  private state(): CarState {
    const { link, units, garage, layouts, panel, controls, firmware } = this.app;
    return {
      ...this.place.getState(),
      platform: this.session.platform,
      unit: units.find(link.unitId),
      lastGateway: garage.lastGateway(),
      link: link.status,
      rebooting: firmware.store.getState().state === "rebooting",
      layout: layouts.store.getState(),
      buttons: panel.store.getState().buttons,
      channels: controls.store.getState(),
    };
  }

  private press(press: string): void {
    const [action, subject = ""] = press.split(/:(.*)/s);
    const { alert } = this.place.getState();
    if (action === "button") this.pressButton(subject);
    else if (action === "list") this.place.setState({ openList: Number(subject) });
    else if (action === "controls") this.place.setState({ atHome: false });
    else if (action === "connect") this.connect();
    else if (action === "refresh") this.app.layouts.refresh();
    else {
      this.place.setState({ alert: null });
      if (action === "confirm" && alert?.kind === "question") this.carryOut(alert.intent);
    }
  }

  private pressButton(buttonId: string): void {
    const button = this.app.panel.find(buttonId);
    if (!button || button.review) return;
    const intent = intentOf(button, this.app.controls.store.getState()[button.channel]);
    if (intent.needsConfirming) this.place.setState({ alert: { kind: "question", intent } });
    else this.carryOut(intent);
  }

  /** Only of the driver's own presses, never in place of a question, and not for long. */
  private tell(notice: CommandNotice): void {
    const { atHome, alert: open } = this.place.getState();
    if (atHome || open?.kind === "question" || this.timers.now() - this.commandedAt > NOTICE_MS)
      return;
    const alert = { kind: "notice", notice } as const;
    this.place.setState({ alert });
    this.timers.after(NOTICE_MS, () => {
      if (this.place.getState().alert === alert) this.place.setState({ alert: null });
    });
  }

  private carryOut({ button, level }: CarIntent): void {
    this.commandedAt = this.timers.now();
    if (button.type === "momentary") this.app.controls.pulse(button.id);
    else this.app.controls.setLevel(button.id, level);
  }

  /** A question about a button that has since changed, or cannot be reached, must not be answerable. */
  private dropStaleQuestion(): void {
    const { alert } = this.place.getState();
    if (alert?.kind !== "question") return;
    const { button } = alert.intent;
    if (!this.app.link.connection || this.app.panel.find(button.id) !== button)
      this.place.setState({ alert: null });
  }

  private leave(depth: number, screen: CarScreen): void {
    const atHome = this.session.platform === "androidAuto" && depth === 1;
    this.place.setState(
      screen.kind === "alert" ? { alert: null } : { atHome, openList: null, alert: null },
    );
  }

  private connect(): void {
    const gateway = this.app.garage.lastGateway();
    if (gateway) this.app.link.connect(gateway.id, "app");
  }
}
