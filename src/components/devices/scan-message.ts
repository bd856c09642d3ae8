import type { TFunction } from "i18next";
import type { Message } from "../../design-system/molecules/callout";
import type { ScanStatus } from "../../domain/units/scanner";

/** What to say while a scan has turned up no unit; null before any scan. */
export function scanMessage(t: TFunction, { phase }: ScanStatus): Message | null {
  if (phase === "scanning") return { glyph: "bluetooth", title: t("devices.searching") };
  if (phase === "finished")
    return { glyph: "magnify", title: t("devices.nothingFound"), body: t("devices.nothingAdvice") };
  return null;
}
