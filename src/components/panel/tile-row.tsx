import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { SPACE } from "../../design-system/tokens/measures";

/** Phones redraw only what changed, but a browser goes over every row unless it is told not to. */
const SKIPPED_OUT_OF_VIEW = Platform.select<object>({ web: { contentVisibility: "auto" } });

export function TileRow({ height, children }: { height: number; children: ReactNode }): ReactNode {
  return <View style={[styles.row, SKIPPED_OUT_OF_VIEW, { height }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.gap },
});
