import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "../tokens/measures";

interface LineProps extends ViewProps {
  /** Pushes the children apart, and lets them wrap when large text needs the room. */
  spread?: boolean;
}

/** Children side by side. */
export function Line({ spread, style, ...view }: LineProps): ReactNode {
  return <View style={[styles.line, spread && styles.spread, style]} {...view} />;
}

/** The child of a line that takes what room is left. */
export function Rest({ style, ...view }: ViewProps): ReactNode {
  return <View style={[styles.rest, style]} {...view} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.gap },
  spread: { flexWrap: "wrap", justifyContent: "space-between" },
  rest: { flex: 1, minWidth: 0 },
});
