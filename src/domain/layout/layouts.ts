import { EventEmitter } from "eventemitter3";
import { createStore } from "zustand/vanilla";
import type { Connection } from "../link/connection";
import type { LinkSupervisor } from "../link/supervisor";
import type { Notices } from "../notices";
import type { Clock } from "../ports/clock";
import type { Records, RecordTable } from "../storage/records";
import { compareLayouts } from "./compare-layouts";
import { type Layout, type LayoutProblem, LayoutSchema } from "./layout";
import { type DownloadResult, LayoutDownload } from "./layout-download";
import { readLayout } from "./read-layout";

export type FetchStatus =
  | { phase: "idle" }
  | { phase: "fetching"; percent: number }
  | { phase: "failed"; problem: LayoutProblem };

export interface LayoutSnapshot {
  layout: Layout | null;
  fetch: FetchStatus;
}

/** The present unit's cached layout, and when to fetch it again. */
export class Layouts extends EventEmitter<{ fetched(unitId: string, layout: Layout): void }> {
  readonly store = createStore<LayoutSnapshot>(() => ({ layout: null, fetch: { phase: "idle" } }));

  private readonly table: RecordTable<Layout>;
  private download = new LayoutDownload();

  constructor(
    private readonly link: LinkSupervisor,
    records: Records,
    private readonly notices: Notices,
    private readonly clock: Pick<Clock, "wallTime">,
  ) {
    super();
    this.table = records.table("layout", LayoutSchema);
    link.on("unit", (unitId) => {
      this.download = new LayoutDownload();
      const layout = unitId === null ? null : (this.table.get(unitId) ?? null);
      this.store.setState({ layout, fetch: { phase: "idle" } });
    });
    link.on("connection", (connection) => this.follow(connection));
  }

  refresh(): void {
    const { connection } = this.link;
    if (!connection || this.store.getState().fetch.phase === "fetching") return;
    // An installer may have rewired channels without raising the layout's version.
    connection.greet();
    this.fetch(connection);
  }

  private follow(connection: Connection): void {
    let triedVersion: number | null = null;
    connection.on("status", (status) => {
      const { layout, fetch } = this.store.getState();
      if (fetch.phase === "fetching") return;
      const cutShort =
        fetch.phase === "failed" && ["slow", "link-lost"].includes(fetch.problem.kind);
      if (cutShort || (status.layout !== layout?.version && status.layout !== triedVersion)) {
        triedVersion = status.layout;
        this.fetch(connection);
      }
    });
  }

  private fetch(connection: Connection): void {
    let shown: number | null = null;
    this.download.fetch(connection, {
      onProgress: (percent) => {
        if (percent !== shown) this.store.setState({ fetch: { phase: "fetching", percent } });
        shown = percent;
      },
      onResult: (result) => this.conclude(connection.unitId, result),
    });
  }

  private conclude(unitId: string, result: DownloadResult): void {
    if (!result.ok) {
      this.fail(result.problem);
      return;
    }
    const reading = readLayout(result.bytes);
    if (reading.ok)
      this.adopt(unitId, {
        ...reading.content,
        version: result.version,
        fetchedAt: this.clock.wallTime(),
      });
    else this.fail(reading.problem);
  }

  private adopt(unitId: string, layout: Layout): void {
    const before = this.store.getState().layout;
    this.store.setState({ layout, fetch: { phase: "idle" } });
    this.emit("fetched", unitId, layout);
    if (before)
      this.notices.post({ kind: "layout-loaded", change: compareLayouts(before, layout) });
    void this.table.put(layout, unitId);
  }

  private fail(problem: LayoutProblem): void {
    this.store.setState({ fetch: { phase: "failed", problem } });
    // With no cache the panel itself explains, and a lost link is its own news.
    if (this.store.getState().layout && problem.kind !== "link-lost") {
      this.notices.post({ kind: "layout-failed", problem });
    }
  }
}
