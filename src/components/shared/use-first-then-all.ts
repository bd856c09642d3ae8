import { useDeferredValue } from "react";

/** The items in view at once, and the rest in a later render that a touch can interrupt. */
export function useFirstThenAll<T>(items: readonly T[], inView: number): readonly T[] {
  const count = useDeferredValue(items.length, Math.min(inView, items.length));
  return items.slice(0, Math.max(inView, count));
}
