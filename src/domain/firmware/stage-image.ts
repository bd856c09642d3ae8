import type { Connection } from "../link/connection";
import type { AnswerType, RequestPlan } from "../link/requests";
import type { Cancel } from "../ports/cancel";
import type { MessageOf } from "../protocol/unit-messages";
import type { FirmwareImage } from "./check-image";
import type { JobError, JobStage } from "./firmware-job";
import { SpeedMeter } from "./speed-meter";
import { upload } from "./upload";

export const ERASE_SILENCE_MS = 40_000;
const VERIFY_SILENCE_MS = 20_000;

interface StagingListener {
  onProgress(stage: JobStage, bytesSent: number): void;
  onVerified(): void;
  onFailed(error: JobError): void;
}

/** Everything before the commit: puts the image in the gateway's spare slot and has it verified. */
export function stageImage(
  connection: Connection,
  { bytes, sha }: FirmwareImage,
  listener: StagingListener,
): Cancel {
  const { requests, timers } = connection;
  let cancelStep: Cancel;

  const ask = <Type extends AnswerType>(
    plan: RequestPlan<Type>,
    then: (answer: MessageOf<Type>) => void,
  ): Cancel =>
    requests.send(plan, (result) => {
      if (result.kind === "answered") then(result.answer);
      else listener.onFailed(result);
    }).cancel;

  const verify = (): void => {
    cancelStep = ask(
      { body: () => ({ op: "fw.verify" }), expects: "ok", silentForMs: VERIFY_SILENCE_MS },
      listener.onVerified,
    );
    listener.onProgress({ state: "verifying" }, bytes.length);
  };

  const transfer = (from: number): void => {
    const meter = new SpeedMeter(timers.now(), from);
    cancelStep = upload(connection, {
      bytes,
      from,
      onProgress: (acknowledged) => {
        const bytesPerSecond = meter.read(timers.now(), acknowledged);
        if (bytesPerSecond !== null)
          listener.onProgress({ state: "transferring", bytesPerSecond }, acknowledged);
      },
      onEnd: (end) => (end === "complete" ? verify() : listener.onFailed({ kind: end })),
    });
    listener.onProgress({ state: "transferring", bytesPerSecond: null }, from);
  };

  cancelStep = ask(
    {
      body: () => ({ op: "fw.begin", size: bytes.length, sha }),
      expects: "fw",
      silentForMs: ERASE_SILENCE_MS,
    },
    ({ off }) => (off < bytes.length ? transfer(off) : verify()),
  );
  return () => cancelStep();
}
