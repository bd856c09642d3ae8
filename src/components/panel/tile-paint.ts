import type { GlyphKey } from "../../design-system/atoms/glyph";
import type { Colours } from "../../design-system/tokens/colours";
import type { ChannelType } from "../../domain/protocol/channel";
import { inkOn } from "../../presentation/ink";
import type { TileView } from "../../presentation/tile-view";

export interface Paint {
  ground: string;
  chip: string;
  chipInk: string;
  label: string;
  state: string;
  outline?: string;
}

const TYPE_BADGES = {
  toggle: null,
  dimmer: "brightness-6",
  momentary: "gesture-tap-hold",
} as const;

export function badgeOf({ condition }: TileView, type: ChannelType): GlyphKey | null {
  if (condition === "fault" || condition === "caution") return "alert";
  return condition === "pending" ? "dots-horizontal" : TYPE_BADGES[type];
}

export function filledPaint(colour: string): Paint {
  const ink = inkOn(colour);
  return { ground: colour, chip: colour, chipInk: ink, label: ink, state: ink };
}

export function emptyPaint({ condition }: TileView, colour: string, colours: Colours): Paint {
  const { card, ink, muted, raised, danger, dangerWash, caution, cautionWash } = colours;
  const plain = { ground: card, chip: colour, chipInk: inkOn(colour), label: ink, state: muted };
  if (condition === "offline") return { ...plain, chip: raised, chipInk: muted, label: muted };
  if (condition === "fault")
    return { ...plain, ground: dangerWash, state: danger, outline: danger };
  if (condition === "caution")
    return { ...plain, ground: cautionWash, state: caution, outline: caution };
  return plain;
}
