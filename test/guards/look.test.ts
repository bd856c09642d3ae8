import { readdirSync, readFileSync } from "node:fs";
import fontGlyphs from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import fc from "fast-check";
import { expect, test } from "vitest";
import glyphs from "../../assets/icons/glyphs.json";
import { FLEET } from "../../dev/vehicles/fleet";
import { emptyPaint, filledPaint } from "../../src/components/panel/tile-paint";
import { SCHEMES } from "../../src/design-system/tokens/colours";
import { knownIcon } from "../../src/domain/layout/icons";
import { standingOut } from "../../src/presentation/ink";

/** WCAG's formula, apart from the library that the app uses. */
function contrast(...colours) {
  const linear = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  const light = colours.map((hex) =>
    [0.2126, 0.7152, 0.0722].reduce(
      (sum, weight, at) =>
        sum + weight * linear(Number.parseInt(hex.substr(1 + 2 * at, 2), 16) / 255),
      0.05,
    ),
  );
  return Math.max(...light) / Math.min(...light);
}

const drawing = readdirSync("src", { recursive: true }).filter((path) =>
  /^(components|screens|navigation|design-system).(?!tokens|.*__tests__).*\.tsx?$/.test(path),
);
const offenders = (pattern) =>
  drawing.filter((path) => pattern.test(readFileSync(`src/${path}`, "utf8")));

test("a tile's ink has 4.5:1 on any colour, filled or empty, in any condition and theme", () => {
  const colours = fc
    .noBias(fc.nat(0xffffff))
    .map((value) => `#${value.toString(16).padStart(6, "0")}`);
  fc.assert(
    fc.property(
      colours,
      fc.constantFrom("live", "offline", "fault", "caution"),
      fc.constantFrom(SCHEMES.light, SCHEMES.dark),
      (colour, condition, scheme) => {
        for (const { ground, label, state, chip, chipInk } of [
          filledPaint(colour),
          emptyPaint({ condition }, colour, scheme),
        ]) {
          expect(
            Math.min(contrast(ground, label), contrast(ground, state), contrast(chip, chipInk)),
          ).toBeGreaterThanOrEqual(4.5);
        }
      },
    ),
    { numRuns: 20_000 },
  );
});

test.each(Object.entries(SCHEMES))(
  "every text colour has 4.5:1 on the %s theme's grounds",
  (_, scheme) => {
    for (const ground of ["page", "card", "cautionWash", "dangerWash"]) {
      for (const ink of ["ink", "muted", "caution", "danger"])
        expect(contrast(scheme[ink], scheme[ground]), `${ink} on ${ground}`).toBeGreaterThanOrEqual(
          4.5,
        );
    }
  },
);

test.each(Object.values(SCHEMES))(
  "a tile in the card's own colour $card can still be told from one that is off",
  ({ card }) => {
    expect(contrast(standingOut(card, card), card)).toBeGreaterThanOrEqual(1.25);
    expect(standingOut("#F7D154", card)).toBe("#F7D154");
  },
);

test("nothing that draws holds a colour or words of its own", () => {
  expect(drawing.length).toBeGreaterThan(50);
  expect(offenders(/["'](#[0-9a-f]{3,8}|rgba?\(.*|white|black|red)["']/i)).toEqual([]);
  expect(
    offenders(
      /\b(title|label|detail|body|placeholder)(=|: )"\w|[\w.]\s*<\/(Txt|SectionLabel|Footnote)>/,
    ),
  ).toEqual([]);
});

test("the glyph list matches the icon font, and covers every vehicle", () => {
  expect(fontGlyphs).toMatchObject(glyphs);
  const icons = Object.values(FLEET).flatMap(({ layoutText }) =>
    JSON.parse(layoutText).buttons.map(({ icon }) => icon),
  );
  expect(icons.map(knownIcon)).toEqual(icons);
});
