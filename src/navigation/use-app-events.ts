import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import { useOverlays } from "../design-system/overlay/overlays";
import { isCommandNotice, type Notice } from "../domain/notices";
import { cancelAll } from "../domain/ports/cancel";
import { useApp } from "../hooks/app-context";
import { noticeWords } from "../presentation/notice-words";
import type { Routes } from "../screens/routes";

/** Shows what the app has to say by itself: its notices, and a firmware file that was shared in. */
export function useAppEvents(navigation: NavigationContainerRef<Routes>): void {
  const { notices, firmwareFile, translator } = useApp();
  const overlays = useOverlays();

  useEffect(() => {
    const toast = ({ latest }: { latest: Notice | null }): void => {
      const onScreen =
        latest?.kind === "firmware-ended" &&
        navigation.getCurrentRoute()?.name === "FirmwareUpdate";
      if (latest && !onScreen) overlays.toast(noticeWords(translator.t, latest));
    };
    const showFile = ({ unseen }: { unseen: boolean }): void => {
      if (!unseen) return;
      firmwareFile.markSeen();
      navigation.navigate("FirmwareUpdate");
    };
    // Either may have come before there was a screen. A command then was the car's, which told of it.
    const { latest } = notices.store.getState();
    if (latest && !isCommandNotice(latest)) toast({ latest });
    showFile(firmwareFile.store.getState());
    return cancelAll(notices.store.subscribe(toast), firmwareFile.store.subscribe(showFile));
  }, [notices, firmwareFile, translator, overlays, navigation]);
}
