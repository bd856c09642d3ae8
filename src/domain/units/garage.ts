import type { LinkSupervisor } from "../link/supervisor";
import type { Cancel } from "../ports/cancel";
import type { Clock } from "../ports/clock";
import type { Foreground } from "../ports/foreground";
import type { Preferences } from "../settings/preferences";
import type { SavedUnits } from "./saved-units";
import type { Scanner } from "./scanner";
import { trackUnit } from "./track-unit";
import type { Unit } from "./unit";

interface GarageContext {
  link: LinkSupervisor;
  units: SavedUnits;
  scanner: Scanner;
  preferences: Preferences;
  clock: Pick<Clock, "wallTime">;
}

/** Which unit the app is turned to: at launch, on a tap, and after one is forgotten. */
export class Garage {
  constructor(private readonly context: GarageContext) {
    const { link, units, preferences, clock } = context;
    link.on("connection", (connection) => {
      trackUnit(connection, units, clock);
      connection.on("ready", () => {
        const lastUnitId = connection.unitId;
        if (preferences.store.getState().lastUnitId !== lastUnitId)
          preferences.change({ lastUnitId });
      });
    });
  }

  /** Connects only once the phone's screen shows the app: a car that starts it chooses for itself. */
  reopenLast(foreground: Foreground): Cancel {
    const { link, units, preferences } = this.context;
    link.turnTo(units.find(preferences.store.getState().lastUnitId)?.id ?? null);

    let opened = false;
    const onForeground = (active: boolean): void => {
      if (!active || opened) return;
      opened = true;
      const unit = units.find(link.unitId);
      if (unit?.autoConnect) link.connect(unit.id, "app");
    };
    onForeground(foreground.isActive());
    return foreground.watch(onForeground);
  }

  /** The present unit if it is a gateway, else the gateway that was connected last. */
  lastGateway(): Unit | undefined {
    const { link, units } = this.context;
    const gateways = units.all.filter(({ kind }) => kind === "gateway");
    return (
      gateways.find(({ id }) => id === link.unitId) ??
      gateways.sort((a, b) => b.lastConnectedAt - a.lastConnectedAt)[0]
    );
  }

  open(unitId: string): void {
    // Scanning slows a connection down, and on some Android phones makes it fail.
    this.context.scanner.stop();
    this.context.link.connect(unitId);
  }

  forget(unitId: string): void {
    const { link, units, preferences } = this.context;
    if (link.unitId === unitId) link.turnTo(null);
    units.remove(unitId);
    if (preferences.store.getState().lastUnitId === unitId)
      preferences.change({ lastUnitId: null });
  }
}
