import type { TFunction } from "i18next";
import { type ChannelEntry, shownLevel, shownOutput } from "../domain/controls/channel-board";
import type { PanelButton } from "../domain/layout/resolve-panel";
import type { Fault, Output } from "../domain/protocol/channel";
import { type GlyphName, ICON_GLYPHS } from "./icon-glyphs";

export type TileButton = Pick<PanelButton, "type" | "lock" | "icon" | "review">;

/** What a button shows, on the phone and in the car. */
export interface TileView {
  condition: "live" | "pending" | "offline" | "fault" | "caution";
  /** How full of colour it is, from 0 to 100. */
  level: number;
  words: string;
  glyph: GlyphName;
}

export function faultOf(entry: ChannelEntry | undefined): Exclude<Fault, "none"> | null {
  const fault = entry?.known?.fault ?? "none";
  return fault === "none" ? null : fault;
}

function outputWords(t: TFunction, { type, lock }: TileButton, { on, level }: Output): string {
  if (type === "momentary") return t(on ? "panel.states.running" : "panel.states.hold");
  if (lock) return t(on ? "panel.states.locked" : "panel.states.unlocked");
  if (on && type === "dimmer") return t("common.percent", { value: level });
  return t(on ? "panel.states.on" : "panel.states.off");
}

export function tileView(
  t: TFunction,
  button: TileButton,
  entry: ChannelEntry | undefined,
  connected: boolean,
): TileView {
  const momentary = button.type === "momentary";
  const output = shownOutput(entry);
  const unlocked = button.lock && button.icon === "lock" && !momentary && output?.on === false;
  const glyph = unlocked ? "lock-open-variant" : ICON_GLYPHS[button.icon];
  const empty = (condition: TileView["condition"], words: string): TileView => ({
    condition,
    level: 0,
    words,
    glyph,
  });

  if (button.review) return empty("caution", t("panel.states.review"));
  if (!output) return empty("offline", t("panel.states.unknown"));
  const words = outputWords(t, button, output);
  if (!connected)
    return empty(
      "offline",
      momentary && !output.on ? words : t("panel.was", { state: words.toLowerCase() }),
    );

  const level = shownLevel(button.type, entry);
  if (entry?.pending) {
    return {
      condition: "pending",
      level,
      glyph,
      words: t(momentary && !output.on ? "panel.states.stopping" : "panel.states.sending"),
    };
  }
  const fault = faultOf(entry);
  // A broken wire leaves the output on, and the tile has to say both.
  if (fault) return { condition: "fault", level, glyph, words: t(`panel.faults.${fault}.name`) };
  if (entry?.held && !output.on) return empty("caution", t("panel.states.stopped"));
  return { condition: "live", level, words, glyph };
}
