import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Footnote } from "../../design-system/molecules/footnote";
import { useApp } from "../../hooks/app-context";
import { useIsConnected, useUnitPart } from "../../hooks/selectors";
import { useAtPresent } from "../../hooks/use-at-present";
import { ageWords } from "../../presentation/age-words";
import { useLinkMessage } from "../link/use-link-message";
import { fetchMessage } from "./panel-messages";
import { PinnedMessage } from "./pinned-message";

function OfflineNote(): ReactNode {
  const { t } = useTranslation();
  const message = useLinkMessage();
  const heardAt = useUnitPart(({ lastSeenAt }) => lastSeenAt);
  const age = useAtPresent((now) => ageWords(t, now - (heardAt ?? now), "seconds"));
  return (
    <>
      {message && <PinnedMessage {...message} />}
      <Footnote>{t("link.lastHeard", { age })}</Footnote>
    </>
  );
}

function OutdatedNote(): ReactNode {
  const { t } = useTranslation();
  const { layouts } = useApp();
  const { layout, fetch } = useStore(layouts.store);
  const unitVersion = useUnitPart(({ layoutVersion }) => layoutVersion);
  if (fetch.phase === "idle" || unitVersion === layout?.version) return null;
  const message = fetchMessage(t, fetch, () => layouts.refresh());
  return <PinnedMessage {...message} title={message.busy ? message.title : t("layout.outdated")} />;
}

/** What there is to say about the tiles that are shown. */
export function PanelFootnote(): ReactNode {
  return useIsConnected() ? <OutdatedNote /> : <OfflineNote />;
}
