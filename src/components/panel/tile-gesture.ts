import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const DRIFT_DP = 10;
/** Only resting may start the pan. Left alone, iOS also starts it at a distance of exactly 10. */
const OUT_OF_REACH_DP = 10_000;
/** A touch that outlasts its rest by this much has lost the pan, and must not end as a tap. */
const TAP_GRACE_MS = 100;

/** Times are `Date.now()` on the UI thread, so a busy JS thread can tell how old a touch is. */
export interface TouchListener {
  onTap(at: number, x: number, y: number): void;
  /** The finger has rested for `restMs`, and the touch can no longer become a scroll. */
  onRest(at: number, x: number, y: number): void;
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
    .minDistance(OUT_OF_REACH_DP)
    .failOffsetX([-DRIFT_DP, DRIFT_DP])
    .failOffsetY([-DRIFT_DP, DRIFT_DP])
    .shouldCancelWhenOutside(endsOutside)
    .onBegin(() => {
      "worklet";
      finger.set("down");
    })
    .onStart(({ absoluteX, absoluteY }) => {
      "worklet";
      finger.set("resting");
      scheduleOnRN(onRest, Date.now(), absoluteX, absoluteY);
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
    .maxDuration(restMs + TAP_GRACE_MS)
    .maxDistance(DRIFT_DP)
    .onEnd(({ absoluteX, absoluteY }, completed) => {
      "worklet";
      if (completed) scheduleOnRN(onTap, Date.now(), absoluteX, absoluteY);
    });

  return Gesture.Race(rest, tap);
}
