import { createStore } from "zustand/vanilla";
import type { LinkSupervisor } from "../link/supervisor";
import type { Clock } from "../ports/clock";
import { readWeights, type WeighReading } from "./weigh-reading";

export type Weighing = { kind: "none" | "impossible" } | { kind: "read"; reading: WeighReading };

/** The present unit's last word on the vehicle's weight. */
export class Scale {
  readonly store = createStore<Weighing>(() => ({ kind: "none" }));

  constructor(link: LinkSupervisor, clock: Pick<Clock, "wallTime">) {
    link.on("unit", () => this.store.setState({ kind: "none" }, true));
    link.on("connection", (connection) => {
      connection.on("weigh", (report) => {
        const reading = readWeights(report, clock.wallTime());
        this.store.setState(reading ? { kind: "read", reading } : { kind: "impossible" }, true);
      });
    });
  }
}
