import { type ReactNode, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Bar } from "../atoms/bar";
import { useLook } from "../theme/theme";
import { DURATION_MS, RADIUS, SIZE, SPACE } from "../tokens/measures";

interface LevelSliderProps {
  label: string;
  stepLabels: Record<"increment" | "decrement", string>;
  percent: number;
  fill: string;
  ink: string;
  /** A finger is setting it, so the fill keeps up instead of easing. */
  tracking: boolean;
  disabled: boolean;
  onSlide(percent: number): void;
  onLift(): void;
  onStep(direction: 1 | -1): void;
}

export function LevelSlider({
  label,
  stepLabels,
  percent,
  fill,
  ink,
  tracking,
  disabled,
  onSlide,
  onLift,
  onStep,
}: LevelSliderProps): ReactNode {
  const { colours } = useLook();
  const width = useRef(1);
  const drag = useMemo(() => {
    const slide = ({ x }: { x: number }): void => onSlide((100 * x) / width.current);
    return Gesture.Pan()
      .runOnJS(true)
      .enabled(!disabled)
      .minDistance(0)
      .onBegin(slide)
      .onUpdate(slide)
      .onFinalize(onLift);
  }, [disabled, onSlide, onLift]);

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-disabled={disabled}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        accessibilityActions={Object.entries(stepLabels).map(([name, words]) => ({
          name,
          label: words,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === "increment" ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => {
          width.current = nativeEvent.layout.width;
        }}
      >
        <Bar
          share={percent / 100}
          fill={disabled ? colours.line : fill}
          track={colours.page}
          height={SIZE.slider}
          durationMs={tracking ? DURATION_MS.track : DURATION_MS.fill}
        >
          <View style={[styles.grip, { backgroundColor: ink }]} />
        </Bar>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grip: {
    width: 5,
    height: SIZE.slider * 0.4,
    marginRight: SPACE.tight,
    borderRadius: RADIUS.round,
  },
});
