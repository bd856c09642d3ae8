import type { TFunction } from "i18next";
import type { GlyphKey } from "../../design-system/atoms/glyph";
import type { Message } from "../../design-system/molecules/callout";
import type { LinkProblem } from "../../domain/link/link-status";
import type { SystemPage, SystemSettings } from "../../domain/ports/system-settings";

const WAYS_OUT: Record<LinkProblem, { glyph: GlyphKey; page?: SystemPage }> = {
  off: { glyph: "bluetooth-off", page: "bluetooth" },
  denied: { glyph: "shield-lock-outline", page: "app" },
  unsupported: { glyph: "bluetooth-off" },
  "location-off": { glyph: "map-marker-off", page: "location" },
  "scan-failed": { glyph: "alert" },
  "pairing-refused": { glyph: "link-variant-off" },
  "stale-bond": { glyph: "link-variant-off", page: "bluetooth" },
  "newer-protocol": { glyph: "cellphone" },
  unreachable: { glyph: "link-variant-off" },
};

export function problemMessage(
  t: TFunction,
  problem: LinkProblem,
  settings: SystemSettings,
): Message {
  const { glyph, page } = WAYS_OUT[problem];
  return {
    glyph,
    mood: "caution",
    title: t(`link.problems.${problem}.title`),
    body: t(`link.problems.${problem}.body`),
    actions: page ? [{ label: t("link.openSettings"), onPress: () => settings.open(page) }] : [],
  };
}
