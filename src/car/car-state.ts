import type { ChannelEntries } from "../domain/controls/channel-board";
import type { LayoutSnapshot } from "../domain/layout/layouts";
import type { PanelButton } from "../domain/layout/resolve-panel";
import type { LinkStatus } from "../domain/link/link-status";
import type { CommandNotice } from "../domain/notices";
import type { CarPlatform } from "../domain/ports/car-display";
import type { Unit } from "../domain/units/unit";
import type { CarIntent } from "./car-intent";

/** Where the driver has got to. */
export interface CarPlace {
  /** Backed out of the controls, which only Android Auto allows. */
  atHome: boolean;
  openList: number | null;
  alert: { kind: "question"; intent: CarIntent } | { kind: "notice"; notice: CommandNotice } | null;
}

/** All of the app's state that the car's screens depend on. */
export interface CarState extends CarPlace {
  platform: CarPlatform;
  unit: Pick<Unit, "name" | "kind"> | undefined;
  lastGateway: Pick<Unit, "name"> | undefined;
  link: LinkStatus;
  rebooting: boolean;
  layout: LayoutSnapshot;
  buttons: readonly PanelButton[];
  channels: ChannelEntries;
}
