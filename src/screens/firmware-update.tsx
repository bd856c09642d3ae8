import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { Checklist } from "../components/firmware/checklist";
import { TransferProgress } from "../components/firmware/transfer-progress";
import { UpdateActions } from "../components/firmware/update-actions";
import {
  fileStep,
  gateStep,
  gatewayStep,
  jobSteps,
  updateMessage,
} from "../components/firmware/update-view";
import { usePhonePercent } from "../components/firmware/use-phone-percent";
import { VersionPair } from "../components/firmware/version-pair";
import { SubPage } from "../components/shared/sub-page";
import { Callout } from "../design-system/molecules/callout";
import { type FirmwareJob, isRunning } from "../domain/firmware/firmware-job";
import { phoneGate, vehicleGate } from "../domain/firmware/gates";
import { useApp } from "../hooks/app-context";
import { useIsConnected, useUnit } from "../hooks/selectors";

/** The job less its running figures, so that progress does not draw the whole screen again. */
function stageOf(job: FirmwareJob): FirmwareJob {
  return job.state === "transferring"
    ? { ...job, bytesSent: 0, bytesPerSecond: job.bytesPerSecond && 0 }
    : job;
}

export function FirmwareUpdate(): ReactNode {
  const { t } = useTranslation();
  const { firmware, firmwareFile } = useApp();
  const job = useStore(firmware.store, useShallow(stageOf));
  const file = useStore(firmwareFile.store, ({ status }) => status);
  const unit = useUnit();
  const connected = useIsConnected();
  const phone = gateStep(t, phoneGate(usePhonePercent()));

  // An outcome that has been seen is not shown again on the next visit.
  useEffect(() => () => firmware.dismiss(), [firmware]);

  const image = file.phase === "ready" ? file.image : undefined;
  const power = unit && connected ? [gateStep(t, vehicleGate(unit)), phone] : [phone];
  const gates = [gatewayStep(t, unit, connected), fileStep(t, file), ...power];
  const underWay = job.state !== "idle" && (isRunning(job) || job.state === "done");
  const message = updateMessage(t, job, file);

  return (
    <SubPage
      title={t("firmware.title")}
      status={unit && `${unit.name} · ${unit.serial}`}
      actions={
        <UpdateActions
          state={job.state}
          image={image}
          isRetry={job.state === "failed" && job.imageHash === image?.hash}
          current={unit?.firmwareVersion}
          gatesOpen={gates.every(({ mark }) => mark === "passed")}
        />
      }
    >
      <VersionPair
        current={unit?.firmwareVersion}
        offered={underWay ? job.toVersion : image?.version}
      />
      {message ? <Callout {...message} /> : <TransferProgress />}
      <Checklist
        steps={
          underWay
            ? [...(job.imageHash === image?.hash ? [fileStep(t, file)] : []), ...jobSteps(t, job)]
            : gates
        }
      />
      {isRunning(job) && connected && <Checklist steps={power} />}
    </SubPage>
  );
}
