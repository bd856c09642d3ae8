import * as v from "valibot";

export const BUTTON_COLOURS = {
  amber: "#F5A623",
  yellow: "#F7D154",
  orange: "#F07A2B",
  red: "#D93A2F",
  green: "#2E7D32",
  teal: "#14A3A0",
  blue: "#2F6FDE",
  ice: "#8FD3F4",
  violet: "#7C5CE0",
  steel: "#8A97A3",
} as const;

export const StoredColour = v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/));

/** Reads three or six hex digits as people type and paste them, and gives `#RRGGBB`. */
export function readColour(typed: string): string | null {
  // NFKC turns the full-width characters of East Asian keyboards into plain ones.
  const plain = typed.normalize("NFKC").replace(/\s/g, "").toUpperCase();
  const digits = /^(?:#*|0X)([0-9A-F]{3}|[0-9A-F]{6});?$/.exec(plain)?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`;
}
