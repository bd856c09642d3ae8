import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useLook } from "../theme/theme";
import type { ColourName } from "../tokens/colours";
import { RADIUS, SPACE } from "../tokens/measures";
import { Hatching } from "./hatching";

interface SurfaceProps extends ViewProps {
  tone?: ColourName;
  hatched?: boolean;
}

export function Surface({
  tone = "card",
  hatched,
  style,
  children,
  ...view
}: SurfaceProps): ReactNode {
  const { colours } = useLook();
  return (
    <View style={[styles.surface, { backgroundColor: colours[tone] }, style]} {...view}>
      {hatched && <Hatching />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADIUS.card, padding: SPACE.gutter, gap: SPACE.gap, overflow: "hidden" },
});
