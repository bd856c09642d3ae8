import { useEffect } from "react";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { DURATION_MS } from "../tokens/measures";

/** Starts at the target, so nothing moves on first paint. Reduced motion makes every change a jump. */
export function useEased(target: number, duration: number = DURATION_MS.fill): SharedValue<number> {
  const eased = useSharedValue(target);
  useEffect(() => {
    eased.set(withTiming(target, { duration, easing: Easing.out(Easing.cubic) }));
  }, [eased, target, duration]);
  return eased;
}
