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

interface TouchRules {
  restMs: number;
  endsOutside: boolean;
  /** Written on the UI thread: true from the rest to the lift. */
  resting: SharedValue<boolean>;
}

export function tileGesture(
  { restMs, endsOutside, resting }: TouchRules,
  { onTap, onRest, onDrag, onLift }: TouchListener,
): ComposedGesture {
  const rest = Gesture.Pan()
    .activateAfterLongPress(restMs)
    .shouldCancelWhenOutside(endsOutside)
    .onStart(({ absoluteX }) => {
      "worklet";
      resting.set(true);
      scheduleOnRN(onRest, Date.now(), absoluteX);
    })
    .onUpdate(({ translationX }) => {
      "worklet";
      if (onDrag) scheduleOnRN(onDrag, translationX);
    })
    .onFinalize(() => {
      "worklet";
      if (!resting.get()) return;
      resting.set(false);
      scheduleOnRN(onLift);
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
