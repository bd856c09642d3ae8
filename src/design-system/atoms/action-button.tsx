import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useLook } from "../theme/theme";
import type { ColourName } from "../tokens/colours";
import { RADIUS, SIZE, SPACE } from "../tokens/measures";
import { Glyph, type GlyphKey } from "./glyph";
import { Spinner } from "./spinner";
import { Touchable } from "./touchable";
import { Txt } from "./txt";

const WEIGHTS = {
  primary: { fill: "ink", ink: "onInk" },
  secondary: { fill: "raised", ink: "ink" },
  destructive: { fill: "danger", ink: "onInk" },
  unavailable: { fill: "raised", ink: "muted" },
} as const satisfies Record<string, { fill: ColourName; ink: ColourName }>;

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  weight?: Exclude<keyof typeof WEIGHTS, "unavailable">;
  glyph?: GlyphKey;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
}

export function ActionButton({
  label,
  onPress,
  weight = "primary",
  glyph,
  busy,
  disabled,
  compact,
}: ActionButtonProps): ReactNode {
  const { colours } = useLook();
  const { fill, ink } = WEIGHTS[disabled ? "unavailable" : weight];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, compact && styles.compact, { backgroundColor: colours[fill] }]}
    >
      {busy ? (
        <Spinner colour={colours[ink]} />
      ) : (
        glyph && <Glyph name={glyph} colour={colours[ink]} />
      )}
      <Txt kind="strong" tone={ink} style={styles.label}>
        {label}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: SIZE.action,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: SIZE.target, borderRadius: RADIUS.chip },
  label: { flexShrink: 1, textAlign: "center" },
});
