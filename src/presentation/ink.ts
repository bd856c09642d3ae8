import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";

extend([a11y]);

/** Pure, because only these two reach 4.5:1 between them on every colour. */
const BLACK = "#000000";
const WHITE = "#FFFFFF";

export function contrastOf(one: string, other: string): number {
  return colord(one).contrast(other);
}

export function inkOn(colour: string): string {
  return contrastOf(colour, WHITE) >= 4.5 ? WHITE : BLACK;
}
