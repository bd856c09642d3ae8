import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import subsetFont from "subset-font";
import glyphs from "../assets/icons/glyphs.json";

// The whole font is 1.3 MB, of which the app draws about one glyph in fifty.
const source = createRequire(import.meta.url).resolve(
  "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf",
);

subsetFont(readFileSync(source), String.fromCodePoint(...Object.values(glyphs))).then((font) => {
  mkdirSync("assets/generated", { recursive: true });
  writeFileSync("assets/generated/auxhand_icons.ttf", font);
});
