import { createStore } from "zustand/vanilla";
import type { LinkSupervisor } from "../link/supervisor";
import type { Cancel } from "../ports/cancel";
import type { Files, OfferedFile } from "../ports/files";
import { TimerScope, type Timers } from "../time/timers";
import type { SavedUnits } from "../units/saved-units";
import { checkImage, FILE_BYTE_LIMIT, type FirmwareImage } from "./check-image";
import type { FileProblem } from "./image-structure";

/** Short enough that a hold's renewal is never late because of hashing. */
const WORK_PER_TURN_MS = 24;

export type FileStatus =
  | { phase: "none" }
  | { phase: "checking"; name: string; percent: number }
  | { phase: "refused"; name: string; problem: FileProblem }
  | { phase: "ready"; name: string; image: FirmwareImage };

interface FileSnapshot {
  status: FileStatus;
  /** A file was shared into the app, and the user has not been shown it yet. */
  unseen: boolean;
}

/** The firmware file on offer. It belongs to no unit, so it stays ready for the next gateway. */
export class FirmwareFile {
  readonly store = createStore<FileSnapshot>(() => ({ status: { phase: "none" }, unseen: false }));

  private checking: TimerScope | null = null;

  constructor(
    private readonly files: Files,
    private readonly timers: Timers,
  ) {}

  /** A file shared with no gateway connected is shown at once, and again when one connects. */
  followShared(link: LinkSupervisor, units: SavedUnits): Cancel {
    let awaitsGateway = false;
    link.on("connection", (connection) =>
      connection.on("ready", ({ kind }) => {
        if (!awaitsGateway || kind !== "gateway") return;
        awaitsGateway = false;
        if (this.store.getState().status.phase !== "refused") this.store.setState({ unseen: true });
      }),
    );
    return this.files.watchShared((file) => {
      awaitsGateway = !link.connection || units.find(link.unitId)?.kind !== "gateway";
      void this.offer(file);
      this.store.setState({ unseen: true });
    });
  }

  markSeen(): void {
    this.store.setState({ unseen: false });
  }

  async pick(): Promise<void> {
    try {
      const file = await this.files.pick();
      if (file) await this.offer(file);
    } catch {
      this.store.setState({ status: { phase: "refused", name: "", problem: "unreadable" } });
    }
  }

  private async offer(file: OfferedFile): Promise<void> {
    const { name } = file;
    // Without its timers, the check of an earlier file never gets another turn.
    this.checking?.dispose();
    const turns = new TimerScope(this.timers);
    this.checking = turns;
    const show = (status: FileStatus): void => {
      if (this.checking === turns) this.store.setState({ status });
    };

    if ((file.size ?? 0) > FILE_BYTE_LIMIT)
      return show({ phase: "refused", name, problem: "too-large" });
    show({ phase: "checking", name, percent: 0 });
    const bytes = await file.read().catch(() => null);
    if (!bytes) return show({ phase: "refused", name, problem: "unreadable" });

    let turnStartedAt = turns.now();
    const check = await checkImage(bytes, async (done) => {
      if (turns.now() - turnStartedAt < WORK_PER_TURN_MS) return;
      show({ phase: "checking", name, percent: Math.floor(done * 100) });
      await new Promise<void>((resolve) => turns.after(0, resolve));
      turnStartedAt = turns.now();
    });
    show(
      check.ok
        ? { phase: "ready", name, image: check.image }
        : { phase: "refused", name, problem: check.problem },
    );
  }
}
