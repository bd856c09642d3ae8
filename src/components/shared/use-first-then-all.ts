import { startTransition, useEffect, useState } from "react";

/** The items in view at once, then as many again per render, so that no render holds up a touch. */
export function useFirstThenAll<T>(items: readonly T[], inView: number): readonly T[] {
  const [more, setMore] = useState(0);
  const count = inView + more;
  useEffect(() => {
    if (count < items.length) startTransition(() => setMore(count));
  }, [count, items.length]);
  return items.slice(0, count);
}
