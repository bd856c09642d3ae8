import { createStore, type StoreApi } from "zustand/vanilla";
import type { Records, RecordTable } from "../storage/records";
import { type Unit, UnitSchema } from "./unit";

export class SavedUnits {
  /** Newest first, and never reordered: a row must stay under the finger. */
  readonly store: StoreApi<{ units: readonly Unit[] }>;
  private readonly table: RecordTable<Unit>;
  private readonly behind = new Set<string>();

  constructor(private readonly records: Records) {
    this.table = records.table("unit", UnitSchema);
    this.store = createStore<{ units: readonly Unit[] }>(() => ({
      units: this.table.list().sort((a, b) => b.savedAt - a.savedAt),
    }));
  }

  get all(): readonly Unit[] {
    return this.store.getState().units;
  }

  find(unitId: string | null): Unit | undefined {
    return this.all.find((unit) => unit.id === unitId);
  }

  add(unit: Unit): void {
    this.store.setState({ units: [unit, ...this.all] });
    void this.table.put(unit, unit.id);
  }

  /** For readings that change every second: shown at once, stored at the next `flush`. */
  note(unitId: string, changes: Partial<Unit>): void {
    if (!this.find(unitId)) return;
    this.behind.add(unitId);
    this.store.setState({
      units: this.all.map((unit) => (unit.id === unitId ? { ...unit, ...changes } : unit)),
    });
  }

  change(unitId: string, changes: Partial<Unit>): void {
    this.note(unitId, changes);
    this.flush();
  }

  flush(): void {
    for (const unit of this.all) if (this.behind.has(unit.id)) void this.table.put(unit, unit.id);
    this.behind.clear();
  }

  /** Removes the unit with every record that belongs to it. */
  remove(unitId: string): void {
    this.store.setState({ units: this.all.filter((unit) => unit.id !== unitId) });
    void this.records.removeUnit(unitId);
  }
}
