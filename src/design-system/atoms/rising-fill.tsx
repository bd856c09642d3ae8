import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useEased } from "./use-eased";

interface RisingFillProps {
  /** From 0 to 1. */
  share: number;
  height: number;
  children: ReactNode;
}

/**
 * Shows its children from the bottom up to `share`. A window slides one way and its content the
 * other, so the content stands still and only transforms are animated.
 */
export function RisingFill({ share, height, children }: RisingFillProps): ReactNode {
  const filled = useEased(share);
  const window = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - filled.get()) * height }],
  }));
  const content = useAnimatedStyle(() => ({
    transform: [{ translateY: (filled.get() - 1) * height }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.layer, window]}>
      <Animated.View style={[styles.layer, content]}>{children}</Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: "absolute", inset: 0, overflow: "hidden" } });
