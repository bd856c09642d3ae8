import type { KeyValueStore } from "../../src/domain/ports/key-value-store";

export class MemoryStorage implements KeyValueStore {
  readonly entries = new Map<string, string>();
  failing: "reads" | "writes" | null = null;

  async readAll(): Promise<Array<[string, string]>> {
    if (this.failing === "reads") throw new Error("The database is locked");
    return [...this.entries];
  }

  async write(key: string, value: string): Promise<void> {
    if (this.failing === "writes") throw new Error("The disk is full");
    this.entries.set(key, value);
  }

  async remove(key: string): Promise<void> {
    this.entries.delete(key);
  }
}
