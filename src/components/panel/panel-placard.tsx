import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Placard } from "../../design-system/molecules/placard";
import { isEngaged } from "../../domain/link/link-status";
import { useApp } from "../../hooks/app-context";
import { useLinkStatus } from "../../hooks/selectors";
import { useLinkMessage } from "../link/use-link-message";
import { fetchMessage } from "./panel-messages";

/** Why the panel has no tiles to show. */
export function PanelPlacard(): ReactNode {
  const { t } = useTranslation();
  const { layouts } = useApp();
  const { layout, fetch } = useStore(layouts.store);
  const status = useLinkStatus();
  const linkMessage = useLinkMessage();

  if (linkMessage) return <Placard {...linkMessage} />;
  if (status.phase !== "connected")
    return (
      <Placard
        glyph="bluetooth-connect"
        title={t(`link.phases.${status.phase}`)}
        busy={isEngaged(status)}
      />
    );
  if (layout && fetch.phase === "idle")
    return (
      <Placard glyph="view-grid-outline" title={t("layout.empty")} body={t("layout.emptyAdvice")} />
    );
  return <Placard {...fetchMessage(t, fetch, () => layouts.refresh())} />;
}
