import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useLook } from "../theme/theme";
import { RADIUS } from "../tokens/measures";
import { useEased } from "./use-eased";

interface BarProps extends ViewProps {
  /** From 0 to 1. */
  share: number;
  fill: string;
  track?: string;
  height: number;
  durationMs?: number;
}

/** A track filled from the left. Its children ride on the fill. */
export function Bar({
  share,
  fill,
  track,
  height,
  durationMs,
  children,
  ...view
}: BarProps): ReactNode {
  const { colours } = useLook();
  const filled = useEased(share, durationMs);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(filled.get() - 1) * 100}%` }],
  }));
  return (
    <View
      style={[
        styles.track,
        {
          height,
          borderRadius: Math.min(height * 0.4, RADIUS.card),
          backgroundColor: track ?? colours.raised,
        },
      ]}
      {...view}
    >
      <Animated.View style={[styles.fill, { backgroundColor: fill }, slide]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: "hidden" },
  fill: { flex: 1, alignItems: "flex-end", justifyContent: "center", pointerEvents: "none" },
});
