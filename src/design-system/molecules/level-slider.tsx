import { type ReactNode, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Bar } from "../atoms/bar";
import { useLook } from "../theme/theme";
import { DURATION_MS, RADIUS, SIZE, SPACE } from "../tokens/measures";

const SLIDE_DP = 6;
const SCROLL_DP = 12;
const SLOWEST_TAP_MS = 5000;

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
    // Not on touch-down: a swipe that scrolls the sheet may start here too.
    const pan = Gesture.Pan()
      .activeOffsetX([-SLIDE_DP, SLIDE_DP])
      .failOffsetY([-SCROLL_DP, SCROLL_DP])
      .onStart(slide)
      .onUpdate(slide)
      .onEnd(onLift);
    const tap = Gesture.Tap()
      .maxDistance(SCROLL_DP)
      .maxDuration(SLOWEST_TAP_MS)
      .onStart(slide)
      .onEnd(onLift);
    return Gesture.Race(...[pan, tap].map((gesture) => gesture.runOnJS(true).enabled(!disabled)));
  }, [disabled, onSlide, onLift]);

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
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
        {percent === 0 && !disabled && (
          <View style={[styles.grip, styles.parked, { backgroundColor: colours.muted }]} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  parked: { position: "absolute", left: SPACE.gap, top: "30%" },
  grip: {
    width: 5,
    height: SIZE.slider * 0.4,
    marginRight: SPACE.tight,
    borderRadius: RADIUS.round,
  },
});
