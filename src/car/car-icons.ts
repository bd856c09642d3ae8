import glyphs from "../../assets/icons/glyphs.json";
import type { CarIcon } from "../domain/ports/car-display";
import { FULL_LEVEL } from "../domain/protocol/channel";
import type { GlyphName } from "../presentation/icon-glyphs";
import { contrastOf, inkOn, standingOut } from "../presentation/ink";
import type { TileView } from "../presentation/tile-view";

/** The car has its own themes, so every icon brings its own ground. */
const GROUNDS = { neutral: "#2A3036", fault: "#B92318" } as const;
const LEAST_ICON_CONTRAST = 3;
const LEAST_ON_CONTRAST = 2.5;

export function plainIcon(glyph: GlyphName, background: string = GROUNDS.neutral): CarIcon {
  return { codePoint: glyphs[glyph], colour: inkOn(background), background };
}

function levelGlyph({ level, glyph }: TileView): GlyphName {
  if (level === FULL_LEVEL) return glyph;
  return level < 38 ? "circle-slice-2" : level < 63 ? "circle-slice-4" : "circle-slice-6";
}

/** A grid cell has only a title and an icon, and the title must not change: the icon is the state. */
export function stateIcon(view: TileView, colour: string): CarIcon {
  if (view.condition === "fault") return plainIcon("alert", GROUNDS.fault);
  if (view.condition === "caution" || view.condition === "offline")
    return plainIcon("help-circle-outline");
  if (view.level > 0)
    return plainIcon(levelGlyph(view), standingOut(colour, GROUNDS.neutral, LEAST_ON_CONTRAST));
  const off = plainIcon(view.glyph);
  return contrastOf(colour, off.background) >= LEAST_ICON_CONTRAST ? { ...off, colour } : off;
}
