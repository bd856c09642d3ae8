import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useLook } from "../theme/theme";
import { RADIUS, SIZE } from "../tokens/measures";
import { Glyph, type GlyphKey } from "./glyph";
import { Touchable } from "./touchable";

interface RoundButtonProps {
  glyph: GlyphKey;
  label: string;
  onPress(): void;
  inverted?: boolean;
}

export function RoundButton({ glyph, label, onPress, inverted }: RoundButtonProps): ReactNode {
  const { colours } = useLook();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: inverted ? colours.ink : colours.card }]}
    >
      <Glyph name={glyph} colour={inverted ? colours.onInk : colours.ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
