import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import glyphs from "../../../assets/icons/glyphs.json";
import { SIZE } from "../tokens/measures";

export type GlyphKey = keyof typeof glyphs;

interface GlyphProps {
  name: GlyphKey;
  colour: string;
  size?: number;
}

/** Decoration only: whatever it stands for is also said in words. */
export function Glyph({ name, colour, size = SIZE.glyph }: GlyphProps): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { color: colour, fontSize: size, lineHeight: size, width: size }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {
    fontFamily: "AuxhandIcons",
    textAlign: "center",
    includeFontPadding: false,
    userSelect: "none",
  },
});
