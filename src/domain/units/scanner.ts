import { createStore } from "zustand/vanilla";
import { type Cancel, cancelAll } from "../ports/cancel";
import type { Foreground } from "../ports/foreground";
import type { LinkErrorCode, Sighting, UnitLink } from "../ports/unit-link";
import type { Scheduler } from "../time/scheduler";
import type { SavedUnits } from "./saved-units";

const SCAN_FOR_MS = 15_000;
/** Fifty units advertise hundreds of times a second; the list follows at a readable pace. */
const SHOW_NEW_WITHIN_MS = 40;
const SHOW_SIGNAL_WITHIN_MS = 1000;

export type ScanStatus =
  | { phase: "idle" | "scanning" }
  /** The scan ran its whole time. */
  | { phase: "finished" }
  | { phase: "blocked"; problem: LinkErrorCode };

interface ScanSnapshot {
  status: ScanStatus;
  /** In the order first heard. */
  sightings: readonly Sighting[];
}

export class Scanner {
  readonly store = createStore<ScanSnapshot>(() => ({ status: { phase: "idle" }, sightings: [] }));

  private readonly unshown = new Map<string, Sighting>();
  private refresh: { withinMs: number; cancel: Cancel } | null = null;
  private endScan: Cancel | null = null;

  constructor(
    private readonly radio: Pick<UnitLink, "scan" | "watchRadio">,
    private readonly scheduler: Scheduler,
    private readonly units: SavedUnits,
  ) {}

  follow(foreground: Foreground): Cancel {
    return cancelAll(
      this.radio.watchRadio((state) => {
        if (state !== "on") this.end({ phase: "blocked", problem: state });
        else if (this.isBlockedBy("off")) this.end({ phase: "idle" });
      }),
      foreground.watch((active) => {
        // Only a scan that is under way: the permission dialog itself takes the foreground.
        if (!active && this.store.getState().sightings.length > 0) this.stop();
      }),
      () => this.stop(),
    );
  }

  start(): void {
    if (this.endScan) return;
    this.store.setState({ status: { phase: "scanning" }, sightings: [] });
    this.endScan = cancelAll(
      this.scheduler.after(SCAN_FOR_MS, () => this.end({ phase: "finished" })),
      this.radio.scan(
        (sighting) => {
          this.hear(sighting);
          this.scheduler.runDue();
        },
        (error) => this.end({ phase: "blocked", problem: error.code }),
      ),
    );
  }

  stop(): void {
    if (this.endScan) this.end({ phase: "idle" });
  }

  private isBlockedBy(problem: LinkErrorCode): boolean {
    const { status } = this.store.getState();
    return status.phase === "blocked" && status.problem === problem;
  }

  private hear({ id, name, serialTail, rssi }: Sighting): void {
    const shown = this.store.getState().sightings.find((sighting) => sighting.id === id);
    const earlier = this.unshown.get(id) ?? shown;
    // The name comes only with a scan response, which not every advertisement gets.
    const sighting = {
      id,
      rssi,
      name: name ?? earlier?.name ?? null,
      serialTail: serialTail ?? earlier?.serialTail ?? null,
    };
    this.unshown.set(id, sighting);

    const withinMs = shown?.name === sighting.name ? SHOW_SIGNAL_WITHIN_MS : SHOW_NEW_WITHIN_MS;
    if (this.refresh && this.refresh.withinMs <= withinMs) return;
    this.refresh?.cancel();
    this.refresh = { withinMs, cancel: this.scheduler.after(withinMs, () => this.showHeard()) };
  }

  private showHeard(): void {
    this.refresh?.cancel();
    this.refresh = null;
    const byId = new Map(
      this.store.getState().sightings.map((sighting) => [sighting.id, sighting]),
    );
    for (const [id, sighting] of this.unshown) {
      byId.set(id, sighting);
      this.units.note(id, { lastRssi: sighting.rssi, lastSeenAt: this.scheduler.wallTime() });
    }
    this.unshown.clear();
    this.store.setState({ sightings: [...byId.values()] });
  }

  private end(status: ScanStatus): void {
    this.endScan?.();
    this.endScan = null;
    this.showHeard();
    this.units.flush();
    this.store.setState(status.phase === "blocked" ? { status, sightings: [] } : { status });
  }
}
