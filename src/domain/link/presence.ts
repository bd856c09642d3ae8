import { type Cancel, cancelAll } from "../ports/cancel";
import type { Foreground } from "../ports/foreground";
import type { UnitLink } from "../ports/unit-link";
import type { Timers } from "../time/timers";
import type { LinkClaims } from "./claims";
import { isEngaged } from "./link-status";
import type { LinkSupervisor } from "./supervisor";

const BACKGROUND_GRACE_MS = 30_000;

interface PresenceContext {
  link: LinkSupervisor;
  claims: LinkClaims;
  foreground: Foreground;
  radio: Pick<UnitLink, "watchRadio">;
  timers: Timers;
}

/** Holds the link while someone is there to use it, and lets it go when no one is. */
export function followPresence({
  link,
  claims,
  foreground,
  radio,
  timers,
}: PresenceContext): Cancel {
  let cancelRelease: Cancel | undefined;
  const isNeeded = (): boolean => foreground.isActive() || claims.all.length > 0;

  const review = (): void => {
    // Android's pairing dialog puts the app in the background, and pairing has its own limit.
    const unattended = !isNeeded() && isEngaged(link.status) && link.status.phase !== "pairing";
    if (unattended) {
      cancelRelease ??= timers.after(BACKGROUND_GRACE_MS, () => link.release());
    } else {
      cancelRelease?.();
      cancelRelease = undefined;
    }
  };

  return cancelAll(
    link.store.subscribe(review),
    claims.store.subscribe(review),
    foreground.watch((active) => {
      if (active) link.resume();
      review();
    }),
    radio.watchRadio((state) => {
      if (state !== "on") link.radioFailed(state);
      else if (isNeeded()) link.resume();
    }),
    () => cancelRelease?.(),
  );
}
