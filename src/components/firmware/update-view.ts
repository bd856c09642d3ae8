import type { TFunction } from "i18next";
import type { Message } from "../../design-system/molecules/callout";
import type { FileStatus } from "../../domain/firmware/firmware-file";
import { type FirmwareJob, isRunning, type JobError } from "../../domain/firmware/firmware-job";
import type { PowerGate } from "../../domain/firmware/gates";
import type { Unit } from "../../domain/units/unit";

export interface Step {
  mark: "passed" | "failed" | "running" | "waiting";
  title: string;
  detail?: string;
}

function gateReading(t: TFunction, { source, measured, needed }: PowerGate): string {
  const amount = (value: number): string =>
    t(source === "vehicle" ? "common.volts" : "common.percent", { value });
  return t("firmware.steps.gate", {
    measured: measured === null ? t("common.unknown") : amount(measured),
    needed: amount(needed),
  });
}

export function gateStep(t: TFunction, gate: PowerGate): Step {
  return {
    mark: gate.open ? "passed" : "failed",
    title: t(`firmware.steps.${gate.source}`),
    detail: gateReading(t, gate),
  };
}

export function gatewayStep(t: TFunction, unit: Unit | undefined, connected: boolean): Step {
  const detail = t("firmware.steps.noGatewayAdvice");
  if (!unit || !connected) return { mark: "waiting", title: t("firmware.steps.noGateway"), detail };
  if (unit.kind !== "gateway")
    return { mark: "failed", title: t("firmware.steps.controlUnit"), detail };
  return { mark: "passed", title: t("firmware.steps.gateway") };
}

export function fileStep(t: TFunction, file: FileStatus): Step {
  const name = ("name" in file && file.name) || t("firmware.unnamed");
  switch (file.phase) {
    case "none":
      return {
        mark: "waiting",
        title: t("firmware.steps.noFile"),
        detail: t("firmware.steps.noFileAdvice"),
      };
    case "checking":
      return {
        mark: "running",
        title: t("firmware.steps.checking", { percent: file.percent }),
        detail: name,
      };
    case "refused":
      return { mark: "failed", title: t("firmware.steps.refused"), detail: name };
    case "ready":
      return {
        mark: "passed",
        title: t("firmware.steps.checked"),
        detail: t("firmware.size", { name, size: kilobytes(file.image.bytes.length) }),
      };
  }
}

export function jobSteps(t: TFunction, job: FirmwareJob): Step[] {
  const reached = ["transferring", "verifying", "rebooting", "done"].indexOf(job.state);
  const erasing = job.state === "transferring" && job.bytesPerSecond === null;
  const stayNear = t("firmware.steps.stayNear");
  const steps = [
    {
      title: t(reached === 0 ? "firmware.steps.transferring" : "firmware.steps.transfer"),
      detail: erasing ? t("firmware.steps.erasing") : stayNear,
    },
    { title: t("firmware.steps.verify"), detail: stayNear },
    { title: t("firmware.steps.reboot"), detail: t("firmware.steps.rebooting") },
  ];
  return steps.map(({ title, detail }, index) =>
    index === reached
      ? { mark: "running", title, detail }
      : { mark: index < reached ? "passed" : "waiting", title },
  );
}

export function kilobytes(bytes: number): number {
  return Math.ceil(bytes / 1000);
}

function errorWords(t: TFunction, error: JobError): string {
  if (error.kind === "refused") return t(`link.refusals.${error.code}`);
  if (error.kind !== "low-power") return t(`firmware.errors.${error.kind}`);
  return t("firmware.errors.low-power", {
    source: t(`firmware.steps.${error.gate.source}`),
    reading: gateReading(t, error.gate),
  });
}

/** The one thing to read first: how the job ended, what is wrong with the file, or the warning. */
export function updateMessage(t: TFunction, job: FirmwareJob, file: FileStatus): Message | null {
  if (isRunning(job)) return null;
  if (file.phase === "refused")
    return {
      glyph: "alert",
      mood: "danger",
      title: t("firmware.fileProblem"),
      body: t(`firmware.files.${file.problem}`),
    };
  if (job.state === "idle")
    return {
      glyph: "alert",
      mood: "caution",
      title: t("firmware.warning"),
      body: t("firmware.warningBody"),
    };
  if (job.state === "done")
    return {
      glyph: "check-circle",
      mood: "good",
      title: t("firmware.done", { version: job.toVersion }),
      body: t("firmware.doneBody"),
    };

  const keepsOld = t("firmware.keepsOld", { version: job.fromVersion });
  if (job.state !== "failed")
    return { glyph: "information", title: t("firmware.cancelled"), body: keepsOld };
  const cause = errorWords(t, job.error);
  return {
    glyph: "alert",
    mood: "danger",
    title: t("firmware.failed"),
    body: job.error.kind === "no-return" ? cause : `${cause} ${keepsOld}`,
  };
}
