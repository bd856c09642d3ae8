import * as v from "valibot";
import type { Notices } from "../notices";
import type { KeyValueStore } from "../ports/key-value-store";

const STORAGE_FORMAT = 1;
const KEY_ROOT = "auxhand";

const StoredRecord = v.object({ format: v.number(), data: v.unknown() });

/** Which record of a kind: none for a single one, else its unit and perhaps an item of that unit. */
type Address = [] | [unitId: string] | [unitId: string, item: string];

export interface RecordTable<T> {
  get(...address: Address): T | undefined;
  /** Every readable record below the address. */
  list(...address: Address): T[];
  /** Null removes the record. Resolves to whether the change reached the device's storage. */
  put(data: T | null, ...address: Address): Promise<boolean>;
}

function keyOf(kind: string, [unitId, ...rest]: Address): string {
  const unit = unitId === undefined ? [] : [encodeURIComponent(unitId)];
  return [KEY_ROOT, kind, ...unit, ...rest].join("/");
}

/** Versioned records, one to a key so that a damaged one costs no other. */
export class Records {
  /** Keys whose stored value is behind; each later change tries them again. */
  private readonly unsaved = new Set<string>();
  private saving: Promise<boolean> = Promise.resolve(true);

  private constructor(
    /** Null when it could not be read: writing would replace records that we never saw. */
    private readonly storage: KeyValueStore | null,
    private readonly texts: Map<string, string | null>,
    private readonly notices: Notices,
  ) {}

  static async open(storage: KeyValueStore, notices: Notices): Promise<Records> {
    try {
      return new Records(storage, new Map(await storage.readAll()), notices);
    } catch {
      notices.post({ kind: "load-failed" });
      return new Records(null, new Map(), notices);
    }
  }

  table<T>(kind: string, schema: v.GenericSchema<unknown, T>): RecordTable<T> {
    return {
      get: (...address) => this.read(keyOf(kind, address), schema),
      list: (...address) => {
        const prefix = `${keyOf(kind, address)}/`;
        return [...this.texts.keys()]
          .filter((key) => key.startsWith(prefix))
          .flatMap((key) => this.read(key, schema) ?? []);
      },
      put: (data, ...address) => {
        const text = data === null ? null : JSON.stringify({ format: STORAGE_FORMAT, data });
        this.change(keyOf(kind, address), text);
        return this.save();
      },
    };
  }

  removeUnit(unitId: string): Promise<boolean> {
    for (const key of [...this.texts.keys()]) {
      const [root, , unit] = key.split("/");
      if (root === KEY_ROOT && unit === encodeURIComponent(unitId)) this.change(key, null);
    }
    return this.save();
  }

  private read<T>(key: string, schema: v.GenericSchema<unknown, T>): T | undefined {
    const text = this.texts.get(key);
    if (text === undefined) return undefined;
    try {
      const { format, data } = v.parse(StoredRecord, JSON.parse(text ?? ""));
      // A later release wrote it, and will want it back.
      return format > STORAGE_FORMAT ? undefined : v.parse(schema, data);
    } catch {
      this.notices.post({ kind: "damaged-record" });
      if (text !== null) this.setAside(key, text);
      return undefined;
    }
  }

  /** Keeps the text under another kind, so that it is neither lost nor reported at every start. */
  private setAside(key: string, text: string): void {
    this.change(key.replace(`${KEY_ROOT}/`, `${KEY_ROOT}/damaged-`), text);
    this.change(key, null);
    void this.save();
  }

  private change(key: string, text: string | null): void {
    if (text === null) this.texts.delete(key);
    else this.texts.set(key, text);
    this.unsaved.add(key);
  }

  private save(): Promise<boolean> {
    this.saving = this.saving.then(async () => {
      const results = await Promise.all([...this.unsaved].map((key) => this.store(key)));
      const saved = results.every(Boolean);
      if (!saved) this.notices.post({ kind: "save-failed" });
      return saved;
    });
    return this.saving;
  }

  private async store(key: string): Promise<boolean> {
    if (!this.storage) return false;
    const text = this.texts.get(key);
    this.unsaved.delete(key);
    try {
      await (typeof text === "string" ? this.storage.write(key, text) : this.storage.remove(key));
      return true;
    } catch {
      this.unsaved.add(key);
      return false;
    }
  }
}
