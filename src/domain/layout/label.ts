import { countGraphemes } from "unicode-segmenter/grapheme";

export const LABEL_LIMIT = 24;

export interface TypedLabel {
  label: string;
  /** In characters as a reader sees them: a flag or a family emoji is one. */
  length: number;
  problem: "empty" | "too-long" | null;
}

export function readLabel(typed: string): TypedLabel {
  const label = typed.normalize("NFC").replace(/\s+/g, " ").trim();
  const length = countGraphemes(label);
  const invisible = /^[\s\p{Cc}\p{Cf}]*$/u.test(label);
  return { label, length, problem: invisible ? "empty" : length > LABEL_LIMIT ? "too-long" : null };
}
