import { dequal } from "dequal/lite";
import { createStore } from "zustand/vanilla";
import type { LinkSupervisor } from "../link/supervisor";
import type { ReportedChannel } from "../protocol/channel";
import type { Records, RecordTable } from "../storage/records";
import type { SavedUnits } from "../units/saved-units";
import type { Layout } from "./layout";
import type { Layouts } from "./layouts";
import { type ButtonOverride, OverrideSchema } from "./override";
import {
  type ButtonLook,
  type PanelButton,
  type ResolvedPanel,
  resolvePanel,
} from "./resolve-panel";

/** Returns `before` where nothing differs, so that what did not change is not drawn again. */
function reuse<T>(before: T | undefined, after: T): T {
  return before !== undefined && dequal(before, after) ? before : after;
}

/** The present unit's buttons with the user's overrides applied, and the edits that make those. */
export class Panel {
  readonly store = createStore<ResolvedPanel>(() => resolvePanel(null, new Map(), []));

  private readonly table: RecordTable<ButtonOverride>;
  private reported: readonly ReportedChannel[] | undefined;

  constructor(
    private readonly link: LinkSupervisor,
    private readonly layouts: Layouts,
    private readonly units: SavedUnits,
    records: Records,
  ) {
    this.table = records.table("override", OverrideSchema);
    layouts.store.subscribe((now, before) => {
      if (now.layout !== before.layout) this.resolve();
    });
    units.store.subscribe(() => {
      if (units.find(link.unitId)?.channels !== this.reported) this.resolve();
    });
    layouts.on("fetched", (unitId, layout) => this.deleteOrphans(unitId, layout));
  }

  find(buttonId: string): PanelButton | undefined {
    return this.store.getState().buttons.find((button) => button.id === buttonId);
  }

  /** Stores only what differs from the unit's definition, so that the rest follows a new layout. */
  saveLook({ id, original }: PanelButton, look: ButtonLook): Promise<boolean> {
    if (dequal(look, original)) return this.reset(id);
    const override: ButtonOverride = { buttonId: id };
    if (look.label !== original.label) override.label = look.label;
    if (look.icon !== original.icon) override.icon = look.icon;
    if (look.colour !== original.colour) override.colour = look.colour;
    if (look.channel !== original.channel) {
      const facts = this.store.getState().channels.find(({ channel }) => channel === look.channel);
      if (!facts) return Promise.resolve(false);
      override.target = { channel: facts.channel, label: facts.label, type: facts.type };
    }
    return this.put(id, override);
  }

  /** Accepts a reassigned channel as the user was shown it, unless it has changed again since. */
  keep(button: PanelButton): Promise<boolean> {
    if (this.find(button.id) !== button) return Promise.resolve(false);
    const { label, icon, colour, channel } = button;
    return this.saveLook(button, { label, icon, colour, channel });
  }

  reset(buttonId: string): Promise<boolean> {
    return this.put(buttonId, null);
  }

  private get overrides(): ButtonOverride[] {
    return this.link.unitId === null ? [] : this.table.list(this.link.unitId);
  }

  private put(buttonId: string, override: ButtonOverride | null): Promise<boolean> {
    if (this.link.unitId === null) return Promise.resolve(false);
    const saved = this.table.put(override, this.link.unitId, buttonId);
    this.resolve();
    return saved;
  }

  /** A button that was left out still exists, and its override waits for a mended layout. */
  private deleteOrphans(unitId: string, layout: Layout): void {
    const ids = new Set([...layout.buttons, ...layout.leftOut].map((button) => button.id));
    for (const { buttonId } of this.table.list(unitId)) {
      if (!ids.has(buttonId)) void this.table.put(null, unitId, buttonId);
    }
  }

  private resolve(): void {
    this.reported = this.units.find(this.link.unitId)?.channels;
    const layout = this.reported ? this.layouts.store.getState().layout : null;
    const overrides = new Map(this.overrides.map((override) => [override.buttonId, override]));
    const before = this.store.getState();
    const after = resolvePanel(layout, overrides, this.reported ?? []);
    const shown = new Map(before.buttons.map((button) => [button.id, button]));
    const buttons = after.buttons.map((button) => reuse(shown.get(button.id), button));
    this.store.setState({
      buttons: reuse(before.buttons, buttons),
      leftOut: reuse(before.leftOut, after.leftOut),
      channels: reuse(before.channels, after.channels),
    });
  }
}
