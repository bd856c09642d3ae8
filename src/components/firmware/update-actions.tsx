import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../design-system/atoms/action-button";
import { useOverlays } from "../../design-system/overlay/overlays";
import type { FirmwareImage } from "../../domain/firmware/check-image";
import { canCancel, type FirmwareJob } from "../../domain/firmware/firmware-job";
import { compareVersions } from "../../domain/firmware/versions";
import { isEngaged } from "../../domain/link/link-status";
import { useApp } from "../../hooks/app-context";
import { useLinkStatus } from "../../hooks/selectors";
import { ReconnectButton } from "../link/reconnect-button";
import { askQuestion } from "../shared/question-sheet";

interface UpdateActionsProps {
  state: FirmwareJob["state"];
  image: FirmwareImage | undefined;
  current: string | undefined;
  gatesOpen: boolean;
  /** The file on offer is the one whose job failed. */
  isRetry: boolean;
}

export function UpdateActions({
  state,
  image,
  current,
  gatesOpen,
  isRetry,
}: UpdateActionsProps): ReactNode {
  const { t } = useTranslation();
  const { firmware, firmwareFile } = useApp();
  const navigation = useNavigation();
  const overlays = useOverlays();
  const needsReconnect = !isEngaged(useLinkStatus()) && current !== undefined;

  const start = (offered: FirmwareImage): void => {
    const age = compareVersions(offered.version, current ?? "");
    if (age === "newer") {
      firmware.start(offered);
      return;
    }
    askQuestion(overlays, {
      title: t(`firmware.ask.${age}`),
      body: t("firmware.ask.body", { current: current ?? "", offered: offered.version }),
      answers: [{ label: t("firmware.ask.confirm"), onPress: () => firmware.start(offered) }],
    });
  };

  if (canCancel({ state }))
    return (
      <ActionButton
        label={t("common.cancel")}
        weight="secondary"
        onPress={() => firmware.cancel()}
      />
    );
  if (state === "rebooting") return null;
  if (state === "done")
    return <ActionButton label={t("common.done")} onPress={() => navigation.goBack()} />;
  return (
    <>
      <ActionButton
        label={t("firmware.choose")}
        glyph={image ? undefined : "file-upload-outline"}
        weight={image || needsReconnect ? "secondary" : "primary"}
        onPress={() => firmwareFile.pick()}
      />
      {needsReconnect ? (
        <ReconnectButton />
      ) : (
        image && (
          <ActionButton
            label={t(isRetry ? "firmware.tryAgain" : "firmware.update")}
            disabled={!gatesOpen}
            onPress={() => start(image)}
          />
        )
      )}
    </>
  );
}
