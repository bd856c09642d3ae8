import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { LinkEvents } from "../components/link/link-events";
import { CopyButton } from "../components/shared/copy-button";
import { SubPage } from "../components/shared/sub-page";
import { ActionButton } from "../design-system/atoms/action-button";
import { Surface } from "../design-system/atoms/surface";
import { FactLine } from "../design-system/molecules/fact-line";
import { Placard } from "../design-system/molecules/placard";
import { SectionLabel } from "../design-system/molecules/section-label";
import { useOverlays } from "../design-system/overlay/overlays";
import { identify } from "../domain/link/identify";
import { useApp } from "../hooks/app-context";
import { useLinkStatus, useUnit } from "../hooks/selectors";
import { type Fact, linkFacts, linkReport, unitFacts } from "../presentation/link-report";

export function ConnectionInformation(): ReactNode {
  const { t } = useTranslation();
  const { link, linkLog } = useApp();
  const overlays = useOverlays();
  const unit = useUnit();
  const status = useLinkStatus();
  const history = useStore(linkLog.store);
  const connected = status.phase === "connected";

  if (!unit) {
    return (
      <SubPage title={t("link.info.title")}>
        <Placard glyph="bluetooth" title={t("settings.needsUnit")} />
      </SubPage>
    );
  }

  const blink = async (): Promise<void> => {
    const agreed = await identify(link.connection);
    overlays.toast({
      title: t(agreed ? "link.info.blinking" : "panel.noResponse"),
      detail: `${unit.name} · ${unit.serial}`,
      failure: !agreed,
    });
  };
  const line = (fact: Fact): ReactNode => <FactLine key={fact.label} {...fact} />;

  return (
    <SubPage
      title={t("link.info.title")}
      actions={
        <>
          <ActionButton
            label={t("link.info.identify")}
            glyph="led-on"
            weight="secondary"
            disabled={!connected}
            onPress={blink}
          />
          <CopyButton text={() => linkReport(t, unit, status, history)} />
        </>
      }
    >
      <SectionLabel>{t("link.info.unit")}</SectionLabel>
      <Surface>{unitFacts(t, unit).map(line)}</Surface>
      <SectionLabel>{t(connected ? "link.info.live" : "link.info.lastKnown")}</SectionLabel>
      <Surface hatched={!connected}>{linkFacts(t, unit, status, history).map(line)}</Surface>
      <SectionLabel>{t("link.info.events")}</SectionLabel>
      <LinkEvents entries={history.entries} />
    </SubPage>
  );
}
