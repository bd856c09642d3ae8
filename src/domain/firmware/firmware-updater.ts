import { createStore } from "zustand/vanilla";
import type { LinkClaims } from "../link/claims";
import type { Connection } from "../link/connection";
import type { LinkSupervisor } from "../link/supervisor";
import type { Notices } from "../notices";
import type { Cancel } from "../ports/cancel";
import type { Display } from "../ports/display";
import type { PhoneBattery } from "../ports/phone-battery";
import type { Records, RecordTable } from "../storage/records";
import type { Timers } from "../time/timers";
import type { SavedUnits } from "../units/saved-units";
import type { Unit } from "../units/unit";
import type { FirmwareImage } from "./check-image";
import {
  canCancel,
  type FirmwareJob,
  type JobEnding,
  type JobError,
  type JobRecord,
  JobRecordSchema,
  type JobStage,
  judge,
} from "./firmware-job";
import { phoneGate, vehicleGate } from "./gates";
import { ERASE_SILENCE_MS, stageImage } from "./stage-image";

const RETURN_LIMIT_MS = 120_000;
/** A gateway that is still connected this long after the commit is asked afresh what it runs. */
const RESTART_LIMIT_MS = 10_000;
const COMMIT_TRIES = 5;

interface UpdaterContext {
  link: LinkSupervisor;
  claims: LinkClaims;
  units: SavedUnits;
  records: Records;
  notices: Notices;
  timers: Timers;
  battery: PhoneBattery;
  display: Pick<Display, "keepAwake">;
}

/** A job under way, and everything it has to let go of when it ends. */
interface Run {
  record: JobRecord;
  bytesSent: number;
  held: Cancel[];
}

export class FirmwareUpdater {
  readonly store = createStore<FirmwareJob>(() => ({ state: "idle" }));

  private readonly table: RecordTable<JobRecord>;
  private run: Run | null = null;
  private withdrawCancel: Cancel | undefined;

  constructor(private readonly context: UpdaterContext) {
    this.table = context.records.table("firmware", JobRecordSchema);
    context.link.on("connection", (connection) => this.follow(connection));
    context.link.on("unit", () => {
      this.letGo();
      this.store.setState({ state: "idle" }, true);
    });
  }

  start(image: FirmwareImage): void {
    const { link, units, claims, display } = this.context;
    const { connection } = link;
    const unit = units.find(link.unitId);
    if (this.run || !connection || unit?.kind !== "gateway") return;

    // A repeat of the last job's cancel would wipe this job's upload.
    this.withdrawCancel?.();
    const run: Run = {
      record: {
        unitId: unit.id,
        fromVersion: unit.firmwareVersion,
        toVersion: image.version,
        fileSize: image.bytes.length,
        imageHash: image.hash,
        commit: "unsent",
      },
      bytesSent: 0,
      held: [claims.take(), display.keepAwake()],
    };
    this.run = run;
    this.show(run, { state: "transferring", bytesPerSecond: null });
    void this.whenPowered(run, unit, () => {
      this.remember(run, "unsent");
      run.held.push(
        stageImage(connection, image, {
          onProgress: (stage, bytesSent) => {
            run.bytesSent = bytesSent;
            this.show(run, stage);
          },
          onVerified: () => void this.whenPowered(run, unit, () => this.commit(run, connection)),
          onFailed: (error) => this.fail(run, error),
        }),
      );
    });
  }

  cancel(): void {
    if (!this.run || !canCancel(this.store.getState())) return;
    this.end(this.run, { state: "cancelled" });
    this.withdrawCancel = this.context.link.connection?.requests.send(
      { body: () => ({ op: "fw.cancel" }), expects: "ok", silentForMs: ERASE_SILENCE_MS },
      // An upload that is never committed does no harm, so the answer changes nothing.
      () => {},
    ).cancel;
  }

  /** Clears a job that has ended. */
  dismiss(): void {
    if (!this.run) this.store.setState({ state: "idle" }, true);
  }

  private async whenPowered(run: Run, unit: Unit, proceed: () => void): Promise<void> {
    const phone = phoneGate(await this.context.battery.percent());
    const gate = [vehicleGate(this.context.units.find(unit.id) ?? unit), phone].find(
      ({ open }) => !open,
    );
    if (gate) this.fail(run, { kind: "low-power", gate });
    else if (this.run === run) proceed();
  }

  private commit(run: Run, connection: Connection): void {
    const { claims, timers } = this.context;
    this.remember(run, "sent");
    run.held.push(
      claims.take({ retryForMs: RETURN_LIMIT_MS }),
      timers.after(RETURN_LIMIT_MS, () => this.fail(run, { kind: "no-return" })),
      connection.timers.after(RESTART_LIMIT_MS, () =>
        connection.lose("No restart after the commit"),
      ),
      connection.requests.send(
        { body: () => ({ op: "fw.commit" }), expects: "ok", tries: COMMIT_TRIES },
        (result) => {
          if (result.kind === "answered") this.remember(run, "accepted");
          else if (result.kind === "refused") this.fail(run, result);
        },
      ).cancel,
    );
    this.show(run, { state: "rebooting" });
  }

  private follow(connection: Connection): void {
    const record = this.table.get(connection.unitId);
    if (record) {
      const endClaim = this.context.claims.take({ refreshServices: true });
      connection.on("ready", endClaim).on("closed", endClaim);
    }
    connection.on("ready", ({ img }) => {
      if (!record) return;
      const bytesSent = record.commit === "unsent" ? 0 : record.fileSize;
      this.end({ record, bytesSent }, judge(record, img));
    });
    connection.on("closed", () => {
      if (this.run?.record.commit === "unsent") this.fail(this.run, { kind: "link-lost" });
    });
  }

  private remember(run: Run, commit: JobRecord["commit"]): void {
    run.record = { ...run.record, commit };
    void this.table.put(run.record, run.record.unitId);
  }

  private fail(run: Run, error: JobError): void {
    if (this.run === run) this.end(run, { state: "failed", error });
  }

  private end(job: Omit<Run, "held">, ending: JobEnding): void {
    const { unitId, toVersion } = job.record;
    this.letGo();
    // The record of a gateway that has not come back stays, so that its return settles the matter.
    if (ending.state !== "failed" || ending.error.kind !== "no-return")
      void this.table.put(null, unitId);
    this.show(job, ending);
    if (ending.state === "cancelled") return;
    this.context.notices.post({
      kind: "firmware-ended",
      installed: ending.state === "done",
      version: toVersion,
    });
  }

  private letGo(): void {
    const held = this.run?.held ?? [];
    this.run = null;
    for (const cancel of held) cancel();
  }

  private show(
    { record: { commit: _, ...facts }, bytesSent }: Omit<Run, "held">,
    stage: JobStage,
  ): void {
    this.store.setState({ ...facts, bytesSent, ...stage }, true);
  }
}
