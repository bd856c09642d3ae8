import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const DRIFT_DP = 10;
/** Never what ends a tap: resting takes the touch over long before. */
const SLOWEST_TAP_MS = 10_000;

/** Times are `Date.now()` on the UI thread, so a busy JS thread can tell how old a touch is. */
export interface TouchListener {
  onTap(at: number): void;
  /** The finger has rested for `restMs`, and the touch can no longer become a scroll. */
  onRest(at: number, x: number): void;
  onDrag?(distanceX: number): void;
  /** A touch that had rested is over, however it ended. */
  onLift(): void;
}

export type FingerState = "up" | "down" | "resting";

interface TouchRules {
  restMs: number;
  endsOutside: boolean;
  /** Written on the UI thread. */
  finger: SharedValue<FingerState>;
}

export function tileGesture(
  { restMs, endsOutside, finger }: TouchRules,
  { onTap, onRest, onDrag, onLift }: TouchListener,
): ComposedGesture {
  const rest = Gesture.Pan()
    .activateAfterLongPress(restMs)
    .failOffsetX([-DRIFT_DP, DRIFT_DP])
    .failOffsetY([-DRIFT_DP, DRIFT_DP])
    .shouldCancelWhenOutside(endsOutside)
    .onBegin(() => {
      "worklet";
      finger.set("down");
    })
    .onStart(({ absoluteX }) => {
      "worklet";
      finger.set("resting");
      scheduleOnRN(onRest, Date.now(), absoluteX);
    })
    .onUpdate(({ translationX }) => {
      "worklet";
      if (onDrag) scheduleOnRN(onDrag, translationX);
    })
    .onFinalize(() => {
      "worklet";
      const rested = finger.get() === "resting";
      finger.set("up");
      if (rested) scheduleOnRN(onLift);
    });

  const tap = Gesture.Tap()
    .maxDuration(SLOWEST_TAP_MS)
    .maxDistance(DRIFT_DP)
    .onEnd((_, completed) => {
      "worklet";
      if (completed) scheduleOnRN(onTap, Date.now());
    });

  return Gesture.Race(rest, tap);
}
