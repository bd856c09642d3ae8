import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useLook } from "../theme/theme";
import { RADIUS } from "../tokens/measures";
import { useEased } from "./use-eased";
import { useEver } from "./use-ever";

interface FillProps {
  /** From 0 to 1. */
  share: number;
  fill: string;
  durationMs?: number;
  children?: ReactNode;
}

function BarFill({ share, fill, durationMs, children }: FillProps): ReactNode {
  const filled = useEased(share, durationMs);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(filled.get() - 1) * 100}%` }],
  }));
  return (
    <Animated.View style={[styles.fill, { backgroundColor: fill }, slide]}>
      {children}
    </Animated.View>
  );
}

interface BarProps extends ViewProps, FillProps {
  track?: string;
  height: number;
}

/** A track filled from the left. Its children ride on the fill. */
export function Bar({
  share,
  fill,
  durationMs,
  children,
  track,
  height,
  ...view
}: BarProps): ReactNode {
  const { colours } = useLook();
  // An empty bar, as at launch, does not load the animation library.
  const used = useEver(share > 0);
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
      {used && (
        <BarFill share={share} fill={fill} durationMs={durationMs}>
          {children}
        </BarFill>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: "hidden" },
  fill: { flex: 1, alignItems: "flex-end", justifyContent: "center", pointerEvents: "none" },
});
