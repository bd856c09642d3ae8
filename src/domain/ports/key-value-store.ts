export interface KeyValueStore {
  /** Every entry. A value that cannot be read is null, so that it costs no other. */
  readAll(): Promise<ReadonlyArray<readonly [key: string, value: string | null]>>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
