import { createStore } from "zustand/vanilla";
import type { Clock } from "../ports/clock";
import type { LinkProblem } from "./link-status";
import type { LinkSupervisor } from "./supervisor";

const ENTRIES_KEPT = 50;
const DETAIL_LIMIT = 120;

export interface LogEntry {
  id: number;
  at: number;
  event:
    | "reached"
    | "pairing"
    | "connected"
    | "disconnected"
    | "lost"
    | "missed"
    | "malformed"
    | "operation-failed";
  detail: string;
  /** How many times in a row it happened. */
  count: number;
}

export interface LinkHistory {
  /** Newest first. */
  entries: readonly LogEntry[];
  lastError: { problem: LinkProblem; at: number } | null;
}

/** What has happened on the link to the present unit. */
export class LinkLog {
  readonly store = createStore<LinkHistory>(() => ({ entries: [], lastError: null }));

  constructor(
    link: LinkSupervisor,
    private readonly clock: Pick<Clock, "wallTime">,
  ) {
    link.on("unit", () => this.store.setState(this.store.getInitialState()));
    link.on("connection", (connection) => {
      let ending: "missed" | "lost" = "missed";
      connection.on("reached", () => this.add("reached"));
      connection.on("pairing", () => this.add("pairing"));
      connection.on("glitch", (kind, detail) => this.add(kind, detail));
      connection.on("ready", (info) => {
        ending = "lost";
        this.add("connected", `MTU ${info.mtu}`);
      });
      connection.on("closed", (failure) => {
        if (!failure) return this.add("disconnected");
        this.add(ending, failure.detail.slice(0, DETAIL_LIMIT));
        this.store.setState({ lastError: { problem: failure.problem, at: clock.wallTime() } });
      });
    });
  }

  private add(event: LogEntry["event"], detail = ""): void {
    const { entries } = this.store.getState();
    const [newest, ...older] = entries;
    const at = this.clock.wallTime();
    this.store.setState({
      entries:
        newest?.event === event && newest.detail === detail
          ? [{ ...newest, at, count: newest.count + 1 }, ...older]
          : [{ id: (newest?.id ?? 0) + 1, at, event, detail, count: 1 }, ...entries].slice(
              0,
              ENTRIES_KEPT,
            ),
    });
  }
}
