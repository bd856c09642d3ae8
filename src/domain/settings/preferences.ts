import * as v from "valibot";
import { createStore, type StoreApi } from "zustand/vanilla";
import { THEME_CHOICES } from "../ports/display";
import type { Records, RecordTable } from "../storage/records";

export const LANGUAGE_CHOICES = ["system", "en", "fr"] as const;

/** Each field falls back by itself, so one bad value resets no other. */
const AppSettingsSchema = v.object({
  sounds: v.fallback(v.boolean(), false),
  haptics: v.fallback(v.boolean(), true),
  keepScreenOn: v.fallback(v.boolean(), false),
  theme: v.fallback(v.picklist(THEME_CHOICES), "system"),
  language: v.fallback(v.picklist(LANGUAGE_CHOICES), "system"),
  lastUnitId: v.fallback(v.nullable(v.string()), null),
});

export type AppSettings = v.InferOutput<typeof AppSettingsSchema>;

export class Preferences {
  readonly store: StoreApi<AppSettings>;
  private readonly table: RecordTable<AppSettings>;

  constructor(records: Records) {
    this.table = records.table("settings", AppSettingsSchema);
    this.store = createStore(() => this.table.get() ?? v.parse(AppSettingsSchema, {}));
  }

  change(changes: Partial<AppSettings>): void {
    this.store.setState(changes);
    void this.table.put(this.store.getState());
  }
}
