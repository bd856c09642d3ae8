import { type ConnectRequest, LinkError, type UnitLink } from "../ports/unit-link";
import { type Timers, withDeadline } from "../time/timers";
import { failureFrom } from "./link-status";

/** Only for a stack that never reports: the phone's own time-out ends an ordinary miss. */
const CONNECT_LIMIT_MS = 30_000;
const PAIRING_LIMIT_MS = 60_000;
/** No platform says that it is pairing; a first read that takes this long gives it away. */
const PAIRING_SHOWS_AFTER_MS = { expected: 400, possible: 2500 } as const;

export interface DialPlan extends Omit<ConnectRequest, "onReached" | "onLost"> {
  /** Expected for a new unit; possible for a saved one, whose bond the user may have removed. */
  pairing: keyof typeof PAIRING_SHOWS_AFTER_MS;
}

interface DialListener extends Pick<ConnectRequest, "onReached" | "onLost"> {
  onPairing(): void;
  isAbandoned(): boolean;
}

/** Brings up a discovered, encrypted link. */
export async function dial(
  link: UnitLink,
  timers: Timers,
  unitId: string,
  { pairing, ...request }: DialPlan,
  { onReached, onLost, onPairing, isAbandoned }: DialListener,
): Promise<void> {
  let pairingAnew = false;
  // A unit whose button was not pressed may simply hang up, and trying again would only nag.
  const explain = (error: unknown): LinkError => {
    const { problem, detail } = failureFrom(error);
    if (error instanceof LinkError && problem !== "unreachable") return error;
    return new LinkError(pairingAnew ? "pairing-refused" : "unreachable", detail);
  };

  const connecting = link.connect(unitId, {
    ...request,
    onReached,
    onLost: (error) => onLost(explain(error)),
  });
  await withDeadline(timers, CONNECT_LIMIT_MS, connecting);
  if (isAbandoned()) return;

  const cancelHint = timers.after(PAIRING_SHOWS_AFTER_MS[pairing], () => {
    pairingAnew = pairing === "expected";
    onPairing();
  });
  try {
    await withDeadline(timers, PAIRING_LIMIT_MS, link.readLayout());
  } catch (error) {
    throw explain(error);
  } finally {
    cancelHint();
  }
  pairingAnew = false;
}
