import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLook } from "../theme/theme";
import { RADIUS, SIZE } from "../tokens/measures";
import { Glyph, type GlyphKey } from "./glyph";

export interface GlyphChipProps {
  glyph: GlyphKey;
  fill?: string;
  ink?: string;
  size?: number;
}

export function GlyphChip({ glyph, fill, ink, size = SIZE.chip }: GlyphChipProps): ReactNode {
  const { colours } = useLook();
  const scale = size / SIZE.chip;
  return (
    <View
      style={[
        styles.chip,
        {
          width: size,
          height: size,
          borderRadius: RADIUS.chip * scale,
          backgroundColor: fill ?? colours.raised,
        },
      ]}
    >
      <Glyph name={glyph} colour={ink ?? colours.ink} size={Math.round(SIZE.glyph * scale)} />
    </View>
  );
}

const styles = StyleSheet.create({ chip: { alignItems: "center", justifyContent: "center" } });
