import { dequal } from "dequal/lite";
import type { Connection } from "../link/connection";
import type { Clock } from "../ports/clock";
import type { SavedUnits } from "./saved-units";

const STATUSES_PER_RSSI_READ = 2;
const STATUSES_PER_SAVE = 60;

/** Saves the unit on its first connection, and keeps its record up with what it reports. */
export function trackUnit(
  connection: Connection,
  units: SavedUnits,
  clock: Pick<Clock, "wallTime">,
): void {
  const id = connection.unitId;
  let statuses = 0;

  connection.on("info", (info) => {
    const now = clock.wallTime();
    const saved = units.find(id);
    const reported = {
      name: info.name.trim() || info.sn,
      kind: info.kind,
      serial: info.sn,
      firmwareVersion: info.fw,
      mtu: info.mtu,
      systemVolts: info.system,
      pageUrl: info.url,
      // The panel is resolved afresh when this list's identity changes.
      channels: saved && dequal(saved.channels, info.channels) ? saved.channels : info.channels,
      lastConnectedAt: now,
      lastSeenAt: now,
    };
    if (saved) return units.change(id, reported);
    const unmeasured = { lastRssi: null, volts: null, roundTripMs: null, layoutVersion: null };
    units.add({ id, savedAt: now, autoConnect: true, ...unmeasured, ...reported });
  });

  // The hello's round trip is measured before a new unit has a record to note it in.
  let roundTripMs: number | null = null;
  connection.on("roundTrip", (ms) => {
    roundTripMs = Math.round(ms);
  });

  connection.on("status", ({ volts, layout }) => {
    units.note(id, { volts, roundTripMs, layoutVersion: layout, lastSeenAt: clock.wallTime() });
    if (statuses % STATUSES_PER_RSSI_READ === 0) {
      // A failed read leaves the last figure standing.
      connection.readRssi().then(
        (lastRssi) => units.note(id, { lastRssi }),
        () => {},
      );
    }
    if (++statuses % STATUSES_PER_SAVE === 0) units.flush();
  });

  connection.on("ready", () => units.flush());
  connection.on("closed", () => units.flush());
}
