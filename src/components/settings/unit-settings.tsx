import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Spinner } from "../../design-system/atoms/spinner";
import { ListRow, type ListRowProps } from "../../design-system/molecules/list-row";
import { SectionLabel } from "../../design-system/molecules/section-label";
import { SwitchRow } from "../../design-system/molecules/switch-row";
import { useLook } from "../../design-system/theme/theme";
import { isRunning } from "../../domain/firmware/firmware-job";
import { gatewayPageOf } from "../../domain/units/gateway-page";
import { useApp } from "../../hooks/app-context";
import { useLinkStatus, useUnit } from "../../hooks/selectors";
import { useUnitActions } from "../devices/use-unit-actions";

type RowState = Pick<ListRowProps, "detail" | "disabled">;

function RefreshRow({ blocked }: { blocked: RowState | false }): ReactNode {
  const { t } = useTranslation();
  const { colours } = useLook();
  const { layouts } = useApp();
  const { layout, fetch } = useStore(layouts.store);
  const summary = layout
    ? t("layout.summary", { version: layout.version, count: layout.buttons.length })
    : t("layout.failed");
  return (
    <ListRow
      glyph="refresh"
      title={t("settings.refreshLayout")}
      detail={
        fetch.phase === "fetching" ? t("layout.progress", { percent: fetch.percent }) : summary
      }
      trailing={fetch.phase === "fetching" && <Spinner colour={colours.muted} />}
      onPress={() => layouts.refresh()}
      {...blocked}
    />
  );
}

interface UnitSettingsProps {
  open(screen: "ConnectionInformation" | "FirmwareUpdate" | "GatewayConfig"): void;
  onForgotten(): void;
}

/** The installer's rows. One that cannot be used says why in place of its detail. */
export function UnitSettings({ open, onForgotten }: UnitSettingsProps): ReactNode {
  const { t } = useTranslation();
  const { units, firmware } = useApp();
  const { forget } = useUnitActions();
  const { phase } = useLinkStatus();
  const unit = useUnit();
  const updating = useStore(firmware.store, isRunning);

  const because = (
    reason: "needsUnit" | "needsLink" | "needsGateway" | "needsAddress",
  ): RowState => ({ disabled: true, detail: t(`settings.${reason}`) });
  const noUnit = !unit && because("needsUnit");
  const noLink = noUnit || (phase !== "connected" && because("needsLink"));
  const noGateway = noUnit || (unit?.kind !== "gateway" && because("needsGateway"));
  const noPage = noGateway || (!gatewayPageOf(unit?.pageUrl) && because("needsAddress"));
  const signal =
    !noLink && unit?.lastRssi ? ` · ${t("devices.dbm", { value: unit.lastRssi })}` : "";

  return (
    <>
      <SectionLabel>{unit?.name ?? t("settings.unit")}</SectionLabel>
      <RefreshRow blocked={noLink} />
      <ListRow
        opens
        glyph="information"
        title={t("link.info.title")}
        detail={t(`link.phases.${phase}`) + signal}
        onPress={() => open("ConnectionInformation")}
        {...noUnit}
      />
      <SwitchRow
        glyph="bluetooth-connect"
        title={t("settings.autoConnect")}
        on={unit?.autoConnect ?? false}
        onChange={(autoConnect) => unit && units.change(unit.id, { autoConnect })}
        {...noUnit}
      />
      <ListRow
        opens
        glyph="chip"
        title={t("settings.firmware")}
        detail={updating ? t("firmware.updating") : unit?.firmwareVersion}
        onPress={() => open("FirmwareUpdate")}
        {...noGateway}
      />
      <ListRow
        opens
        glyph="web"
        title={t("settings.gatewayPage")}
        detail={t("settings.needsWifi")}
        onPress={() => open("GatewayConfig")}
        {...noPage}
      />
      <ListRow
        destructive
        glyph="trash-can-outline"
        title={t("devices.forget")}
        onPress={() => unit && forget(unit, onForgotten)}
        {...noUnit}
      />
    </>
  );
}
