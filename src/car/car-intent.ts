import { type ChannelEntry, shownLevel } from "../domain/controls/channel-board";
import type { PanelButton } from "../domain/layout/resolve-panel";
import { FULL_LEVEL } from "../domain/protocol/channel";

const DIMMER_STEP = 25;

/** What a press asks for, fixed at the press so that a later change cannot turn it round. */
export interface CarIntent {
  button: PanelButton;
  level: number;
  verb: "lock" | "unlock" | "on" | "off" | "run";
  needsConfirming: boolean;
}

export function intentOf(button: PanelButton, entry: ChannelEntry | undefined): CarIntent {
  const isLock = button.lock || button.icon === "lock";
  if (button.type === "momentary") {
    return {
      button,
      level: FULL_LEVEL,
      verb: "run",
      needsConfirming: isLock || button.interlockedWith !== null,
    };
  }
  const step = button.type === "dimmer" ? DIMMER_STEP : FULL_LEVEL;
  const present = shownLevel(button.type, entry);
  const level = present >= FULL_LEVEL ? 0 : (Math.floor(present / step) + 1) * step;
  const [up, down] = button.lock ? (["lock", "unlock"] as const) : (["on", "off"] as const);
  return { button, level, verb: level > 0 ? up : down, needsConfirming: isLock };
}
