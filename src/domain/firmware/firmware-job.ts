import * as v from "valibot";
import type { RefusalCode } from "../protocol/unit-messages";
import type { PowerGate } from "./gates";

/** What must outlive the app, so that the next connection can tell how a job ended. */
export const JobRecordSchema = v.object({
  unitId: v.string(),
  fromVersion: v.string(),
  toVersion: v.string(),
  fileSize: v.number(),
  imageHash: v.string(),
  commit: v.picklist(["unsent", "sent", "accepted"]),
});

export type JobRecord = v.InferOutput<typeof JobRecordSchema>;

export type JobError =
  | { kind: "link-lost" | "stalled" | "no-response" | "interrupted" | "reverted" | "not-installed" }
  /** The gateway has not been heard since the commit, so which image it runs is not known. */
  | { kind: "no-return" }
  | { kind: "refused"; code: RefusalCode }
  | { kind: "low-power"; gate: PowerGate };

export type JobEnding = { state: "done" | "cancelled" } | { state: "failed"; error: JobError };

export type JobStage =
  /** Without a speed until the gateway has erased its spare slot and data is flowing. */
  | { state: "transferring"; bytesPerSecond: number | null }
  | { state: "verifying" | "rebooting" }
  | JobEnding;

type StartedJob = Omit<JobRecord, "commit"> & { bytesSent: number } & JobStage;
export type FirmwareJob = { state: "idle" } | StartedJob;

export function canCancel({ state }: Pick<FirmwareJob, "state">): boolean {
  return state === "transferring" || state === "verifying";
}

export function isRunning(job: Pick<FirmwareJob, "state">): boolean {
  return canCancel(job) || job.state === "rebooting";
}

/** How a job ended, going by the image that the gateway says it runs. */
export function judge({ imageHash, commit }: JobRecord, runningHash: string | null): JobEnding {
  // First, because the app may have died between sending the commit and storing that it had.
  if (runningHash === imageHash) return { state: "done" };
  if (commit === "unsent") return { state: "failed", error: { kind: "interrupted" } };
  return { state: "failed", error: { kind: commit === "accepted" ? "reverted" : "not-installed" } };
}
