import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { scanMessage } from "../components/devices/scan-message";
import { NearbyRow, SavedRow } from "../components/devices/unit-rows";
import { useUnitActions } from "../components/devices/use-unit-actions";
import { problemMessage } from "../components/link/problem-message";
import { useFirstThenAll } from "../components/shared/use-first-then-all";
import { ActionButton } from "../design-system/atoms/action-button";
import { RoundButton } from "../design-system/atoms/round-button";
import { Callout } from "../design-system/molecules/callout";
import { Page } from "../design-system/molecules/page";
import { Placard } from "../design-system/molecules/placard";
import { SectionLabel } from "../design-system/molecules/section-label";
import { useApp } from "../hooks/app-context";
import type { RouteProps } from "./routes";

const ROWS_IN_VIEW = 12;

export function DeviceList({ navigation }: RouteProps<"DeviceList">): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const { units } = useStore(app.units.store);
  const { status, sightings } = useStore(app.scanner.store);
  const { open, showOptions } = useUnitActions();
  const onOpen = useCallback(
    (unitId: string) => open(unitId, () => navigation.navigate("ControlPanel")),
    [open, navigation],
  );

  const nearby = useFirstThenAll(
    sightings.filter(({ id }) => !units.some((unit) => unit.id === id)),
    ROWS_IN_VIEW,
  );
  const message = sightings.length === 0 ? scanMessage(t, status) : null;

  return (
    <Page
      title={t("common.appName")}
      tools={
        <RoundButton
          glyph="cog"
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      }
      actions={
        status.phase === "scanning" ? (
          <ActionButton
            label={t("devices.stopScan")}
            weight="secondary"
            busy
            onPress={() => app.scanner.stop()}
          />
        ) : (
          <ActionButton
            label={t("devices.scan")}
            glyph="bluetooth"
            onPress={() => app.scanner.start()}
          />
        )
      }
    >
      {status.phase === "blocked" && (
        <Callout {...problemMessage(t, status.problem, app.device.systemSettings)} />
      )}
      {units.length > 0 && <SectionLabel>{t("devices.saved")}</SectionLabel>}
      {units.map((unit) => (
        <SavedRow key={unit.id} unit={unit} onOpen={onOpen} onOptions={showOptions} />
      ))}
      {nearby.length > 0 && <SectionLabel>{t("devices.nearby")}</SectionLabel>}
      {nearby.map((sighting) => (
        <NearbyRow key={sighting.id} {...sighting} onOpen={onOpen} />
      ))}
      {units.length + nearby.length === 0 ? (
        <Placard {...(message ?? { glyph: "van-utility", title: t("devices.empty") })} />
      ) : (
        message && <Callout {...message} />
      )}
    </Page>
  );
}
