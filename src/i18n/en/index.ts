import { appearance } from "./appearance";
import { car } from "./car";
import { common } from "./common";
import { devices } from "./devices";
import { feedback } from "./feedback";
import { firmware } from "./firmware";
import { gateway } from "./gateway";
import { icons } from "./icons";
import { layout } from "./layout";
import { link } from "./link";
import { panel } from "./panel";
import { settings } from "./settings";
import { weight } from "./weight";

export const en = {
  appearance,
  car,
  common,
  devices,
  feedback,
  firmware,
  gateway,
  icons,
  layout,
  link,
  panel,
  settings,
  weight,
};
