export const SPACE = { hair: 2, tight: 6, gap: 10, inset: 14, gutter: 18, section: 28 } as const;

export const RADIUS = { chip: 15, control: 20, card: 24, sheet: 28, round: 999 } as const;

export const SIZE = {
  outline: 2,
  dot: 8,
  smallGlyph: 18,
  glyph: 24,
  chip: 42,
  target: 48,
  action: 58,
  slider: 96,
  emblem: 104,
  /** The widest that a form or list grows. */
  column: 620,
} as const;

export const DURATION_MS = {
  track: 50,
  fill: 240,
  sheet: 220,
  doubleTap: 350,
  toast: 5000,
} as const;

export const ALPHA = { pressed: 0.65, disabled: 0.45, hatch: 0.11 } as const;
