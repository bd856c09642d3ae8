import type { LinkSupervisor } from "../link/supervisor";
import type { Clock } from "../ports/clock";
import type { Preferences } from "../settings/preferences";
import type { SavedUnits } from "./saved-units";
import type { Scanner } from "./scanner";
import { trackUnit } from "./track-unit";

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

  reopenLast(): void {
    const { link, units, preferences } = this.context;
    const last = units.find(preferences.store.getState().lastUnitId);
    if (last?.autoConnect) link.connect(last.id, "app");
    else if (last) link.turnTo(last.id);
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
