import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";

extend([a11y]);

/** Pure, because only these two reach 4.5:1 between them on every colour. */
const BLACK = "#000000";
const WHITE = "#FFFFFF";

export function contrastOf(one: string, other: string): number {
  return colord(one).contrast(other);
}

/** The colour itself, or the nearest shade that can be told from the ground it lies on. */
export function standingOut(colour: string, ground: string, least = 1.25): string {
  const step = colord(ground).isDark() ? 0.03 : -0.03;
  let shade = colour;
  while (contrastOf(shade, ground) < least) shade = colord(shade).lighten(step).toHex();
  return shade;
}

export function inkOn(colour: string): string {
  return contrastOf(colour, WHITE) >= 4.5 ? WHITE : BLACK;
}
