import { Controls } from "../domain/controls/controls";
import { Cues } from "../domain/controls/cues";
import { FirmwareFile } from "../domain/firmware/firmware-file";
import { FirmwareUpdater } from "../domain/firmware/firmware-updater";
import { Layouts } from "../domain/layout/layouts";
import { Panel } from "../domain/layout/panel";
import { LinkClaims } from "../domain/link/claims";
import { LinkLog } from "../domain/link/link-log";
import { LinkSupervisor } from "../domain/link/supervisor";
import { Notices } from "../domain/notices";
import { Preferences } from "../domain/settings/preferences";
import { Records } from "../domain/storage/records";
import { Scheduler } from "../domain/time/scheduler";
import { Garage } from "../domain/units/garage";
import { SavedUnits } from "../domain/units/saved-units";
import { Scanner } from "../domain/units/scanner";
import { Scale } from "../domain/weight/scale";
import type { Ports } from "./ports";

export interface Services {
  claims: LinkClaims;
  controls: Controls;
  cues: Cues;
  firmware: FirmwareUpdater;
  firmwareFile: FirmwareFile;
  garage: Garage;
  layouts: Layouts;
  link: LinkSupervisor;
  linkLog: LinkLog;
  notices: Notices;
  panel: Panel;
  preferences: Preferences;
  scale: Scale;
  scanner: Scanner;
  scheduler: Scheduler;
  units: SavedUnits;
}

/** Builds the domain's services on what the device has stored. Nothing runs yet. */
export async function buildServices(ports: Ports): Promise<Services> {
  const { unitLink, clock, battery, display } = ports;
  const notices = new Notices();
  const records = await Records.open(ports.storage, notices);
  const scheduler = new Scheduler(clock);
  const preferences = new Preferences(records);
  const units = new SavedUnits(records);
  const scanner = new Scanner(unitLink, scheduler, units);
  const claims = new LinkClaims();
  const link = new LinkSupervisor({
    unitLink,
    scheduler,
    claims,
    isSaved: (id) => units.find(id) !== undefined,
  });
  // First to hear of a connection, so that the others find the unit's record up to date.
  const garage = new Garage({ link, units, scanner, preferences, clock });
  const layouts = new Layouts(link, records, notices, clock);
  const panel = new Panel(link, layouts, units, records);

  return {
    claims,
    controls: new Controls(link, panel, notices, clock),
    cues: new Cues(ports.sound, ports.haptics, preferences),
    firmware: new FirmwareUpdater({
      link,
      claims,
      units,
      records,
      notices,
      timers: scheduler,
      battery,
      display,
    }),
    firmwareFile: new FirmwareFile(ports.files, scheduler),
    garage,
    layouts,
    link,
    linkLog: new LinkLog(link, clock),
    notices,
    panel,
    preferences,
    scale: new Scale(link, clock),
    scanner,
    scheduler,
    units,
  };
}
