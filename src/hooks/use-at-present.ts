import { useCallback, useState, useSyncExternalStore } from "react";
import type { Cancel } from "../domain/ports/cancel";
import { useApp } from "./app-context";

const LOOK_EVERY_MS = 1000;

/** Something that depends on the wall time. The component is drawn again only when it changes. */
export function useAtPresent<T extends string | boolean | null>(compute: (now: number) => T): T {
  const { scheduler } = useApp();
  const [moment] = useState(() => ({ now: scheduler.wallTime() }));
  const subscribe = useCallback(
    (onTick: () => void): Cancel => {
      const tick = (): void => {
        cancel = scheduler.after(LOOK_EVERY_MS, tick);
        moment.now = scheduler.wallTime();
        onTick();
      };
      let cancel = scheduler.after(LOOK_EVERY_MS, tick);
      return () => cancel();
    },
    [scheduler, moment],
  );
  return useSyncExternalStore(subscribe, () => compute(moment.now));
}
