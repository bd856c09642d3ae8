import { useTranslation } from "react-i18next";
import type { Message } from "../../design-system/molecules/callout";
import { useApp } from "../../hooks/app-context";
import { useLinkStatus } from "../../hooks/selectors";
import { problemMessage } from "./problem-message";

/** What the user has to know or do about the link, if anything. */
export function useLinkMessage(): Message | null {
  const { t } = useTranslation();
  const { systemSettings } = useApp().device;
  const status = useLinkStatus();
  if (status.phase === "failed") {
    const message = problemMessage(t, status.problem, systemSettings);
    // Reconnect is this screen's main action.
    return {
      ...message,
      actions: message.actions?.map((action) => ({ ...action, weight: "secondary" })),
    };
  }
  if (status.phase === "connecting" && status.missed)
    return { ...problemMessage(t, "unreachable", systemSettings), busy: true };
  if (status.phase !== "pairing") return null;
  return {
    glyph: "bluetooth-connect",
    title: t("link.pairingTitle"),
    body: t("link.pairingBody"),
    busy: true,
  };
}
