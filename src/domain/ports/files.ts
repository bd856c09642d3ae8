import type { Cancel } from "./cancel";

export interface OfferedFile {
  /** Empty when the file's provider does not say. */
  name: string;
  /** Null when the file's provider does not say. */
  size: number | null;
  read(): Promise<Uint8Array>;
}

export interface Files {
  /** Null when the user backs out of the picker. */
  pick(): Promise<OfferedFile | null>;
  /** Files shared into the app, including the one that started it. */
  watchShared(listener: (file: OfferedFile) => void): Cancel;
}
