import { EventEmitter } from "eventemitter3";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Cancel } from "../ports/cancel";
import type { RadioState, UnitLink } from "../ports/unit-link";
import type { Scheduler } from "../time/scheduler";
import { withDeadline } from "../time/timers";
import type { LinkClaims } from "./claims";
import { Connection } from "./connection";
import { isEngaged, type LinkFailure, type LinkProblem, type LinkStatus } from "./link-status";

const ATTEMPT_EVERY_MS = 3000;
const RETRY_FOR_MS = 60_000;
/** The phone's time-out may land just short of ours, when no timer is running to cover the rest. */
const SLACK_MS = 100;
const HANG_UP_LIMIT_MS = 2000;
/** Trying these again unasked would only bring the same dialog or refusal back. */
const NEEDS_THE_USER: readonly LinkProblem[] = ["pairing-refused", "stale-bond", "newer-protocol"];

export interface LinkSnapshot {
  /** The unit the app is turned to, connected or not. */
  unitId: string | null;
  status: LinkStatus;
}

interface SupervisorEvents {
  /** The app turned to another unit: drop everything about the last. */
  unit(unitId: string | null): void;
  /** A connection is about to open. */
  connection(connection: Connection): void;
}

/** A run of attempts at one unit, which goes on through every drop until it is given up. */
interface Pursuit {
  unitId: string;
  since: number;
  wasConnected: boolean;
  mayPrompt: boolean;
}

interface SupervisorContext {
  unitLink: UnitLink;
  scheduler: Scheduler;
  claims: LinkClaims;
  isSaved(unitId: string): boolean;
}

/** Opens and closes connections, one at a time. */
export class LinkSupervisor extends EventEmitter<SupervisorEvents> {
  readonly store = createStore<LinkSnapshot>(() => ({
    unitId: null,
    status: { phase: "disconnected" },
  }));

  private pursuit: Pursuit | null = null;
  private current: Connection | null = null;
  private hungUp: Promise<void> = Promise.resolve();
  private cancelWait: Cancel | undefined;

  constructor(private readonly context: SupervisorContext) {
    super();
  }

  get unitId(): string | null {
    return this.store.getState().unitId;
  }

  get status(): LinkStatus {
    return this.store.getState().status;
  }

  /** The connection, while it can take requests. */
  get connection(): Connection | null {
    return this.current?.isReady ? this.current : null;
  }

  turnTo(unitId: string | null): void {
    if (unitId === this.unitId) return;
    this.disconnect();
    this.store.setState({ unitId });
    this.emit("unit", unitId);
  }

  connect(unitId: string, askedBy: "user" | "app" = "user"): void {
    this.turnTo(unitId);
    const since = this.context.scheduler.now();
    if (this.pursuit && this.current) {
      this.pursuit.since = since;
      return;
    }
    this.cancelWait?.();
    const wasConnected = this.pursuit?.wasConnected ?? this.status.phase === "released";
    this.pursuit = { unitId, since, wasConnected, mayPrompt: askedBy === "user" };
    this.show(wasConnected ? { phase: "reconnecting" } : { phase: "connecting", missed: false });
    void this.attempt(this.pursuit);
  }

  /** Starts the attempts afresh, unless the user ended them or has to act first. */
  resume(): void {
    const { status, unitId } = this;
    if (unitId === null || status.phase === "disconnected") return;
    if (status.phase === "failed" && NEEDS_THE_USER.includes(status.problem)) return;
    this.connect(unitId, "app");
  }

  disconnect(): void {
    this.giveUp({ phase: "disconnected" });
  }

  release(): void {
    if (isEngaged(this.status)) this.giveUp({ phase: "released" });
  }

  radioFailed(problem: Exclude<RadioState, "on">): void {
    this.current?.close({ problem, detail: "radio" });
    const { status } = this;
    if (isEngaged(status) || (status.phase === "failed" && status.problem === "unreachable")) {
      this.giveUp({ phase: "failed", problem });
    }
  }

  private async attempt(pursuit: Pursuit): Promise<void> {
    // Android drops a live link when asked to connect again, so the last one must be down.
    await this.hungUp;
    if (this.pursuit !== pursuit) return;

    const { unitLink, scheduler, claims, isSaved } = this.context;
    const startedAt = scheduler.now();
    const hostTimers = scheduler.probeHostTimers();
    const connection = new Connection(pursuit.unitId, unitLink, scheduler);
    this.current = connection;

    connection.on("pairing", () => {
      if (!pursuit.wasConnected) this.show({ phase: "pairing" });
    });
    connection.on("ready", () => {
      pursuit.wasConnected = true;
      this.show({ phase: "connected" });
    });
    connection.on("closed", (failure) => {
      this.current = null;
      this.hungUp = withDeadline(scheduler, HANG_UP_LIMIT_MS, unitLink.disconnect()).catch(
        () => {},
      );
      // With timers stopped nothing would end a wait; the phone's connect time-out sets the pace.
      const nextAt = hostTimers() === "stopped" ? scheduler.now() : startedAt + ATTEMPT_EVERY_MS;
      if (failure) this.retry(pursuit, failure, nextAt);
    });
    this.emit("connection", connection);

    connection.open({
      timeoutMs: ATTEMPT_EVERY_MS,
      mayPrompt: pursuit.mayPrompt,
      refreshServices: claims.all.some((claim) => claim.refreshServices),
      pairing: isSaved(pursuit.unitId) ? "possible" : "expected",
    });
    pursuit.mayPrompt = false;
  }

  private retry(pursuit: Pursuit, { problem }: LinkFailure, nextAt: number): void {
    const { scheduler, claims } = this.context;
    const now = scheduler.now();
    if (this.status.phase === "connected") pursuit.since = now;
    const retryForMs = Math.max(RETRY_FOR_MS, ...claims.all.map((claim) => claim.retryForMs ?? 0));
    const outOfTime = Math.max(now, nextAt) + SLACK_MS >= pursuit.since + retryForMs;
    if (problem !== "unreachable" || outOfTime) {
      this.giveUp({ phase: "failed", problem });
      return;
    }
    if (nextAt - now <= SLACK_MS) void this.attempt(pursuit);
    else this.cancelWait = scheduler.after(nextAt - now, () => void this.attempt(pursuit));
    this.show(
      pursuit.wasConnected ? { phase: "reconnecting" } : { phase: "connecting", missed: true },
    );
  }

  private giveUp(status: LinkStatus): void {
    this.pursuit = null;
    this.cancelWait?.();
    this.current?.close(null);
    this.show(status);
  }

  private show(status: LinkStatus): void {
    if (!shallow(status, this.status)) this.store.setState({ status });
  }
}
