import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { LinkChip } from "../components/link/link-chip";
import { ReconnectButton } from "../components/link/reconnect-button";
import { FaultDetails, FaultStrip } from "../components/panel/faults";
import { PanelFootnote } from "../components/panel/panel-footnote";
import { leftOutMessage } from "../components/panel/panel-messages";
import { PanelPlacard } from "../components/panel/panel-placard";
import { TileGrid } from "../components/panel/tile-grid";
import { useGridScroll } from "../components/panel/use-grid-scroll";
import { SubPage } from "../components/shared/sub-page";
import { WeightCard } from "../components/weight/weight-card";
import { ActionButton } from "../design-system/atoms/action-button";
import { RoundButton } from "../design-system/atoms/round-button";
import { Callout } from "../design-system/molecules/callout";
import { Footnote } from "../design-system/molecules/footnote";
import { useFrame } from "../design-system/theme/frame";
import { isEngaged } from "../domain/link/link-status";
import { useApp } from "../hooks/app-context";
import { useLinkStatus, useUnitName } from "../hooks/selectors";
import type { RouteProps } from "./routes";

export function ControlPanel({ navigation }: RouteProps<"ControlPanel">): ReactNode {
  const { t } = useTranslation();
  const { panel, layouts, link, controls, preferences, device } = useApp();
  const { buttons, leftOut } = useStore(panel.store);
  const layout = useStore(layouts.store, (snapshot) => snapshot.layout);
  const keepScreenOn = useStore(preferences.store, (settings) => settings.keepScreenOn);
  const status = useLinkStatus();
  const name = useUnitName();
  const frame = useFrame();
  const { scrollable, coasting, onGrip, scroll } = useGridScroll();
  const [editing, setEditing] = useState(false);
  const hasTiles = layout !== null && buttons.length > 0;

  const onEdit = useCallback(
    (buttonId: string) => navigation.navigate("ButtonAppearance", { buttonId }),
    [navigation],
  );
  useFocusEffect(
    useCallback(
      () => (keepScreenOn ? device.display.keepAwake() : undefined),
      [keepScreenOn, device],
    ),
  );
  // biome-ignore lint/correctness/useExhaustiveDependencies: rotating and editing end a hold, as leaving does
  useFocusEffect(useCallback(() => () => controls.releaseAll(), [controls, frame, editing]));

  const cancelPairing = (): void => {
    link.disconnect();
    navigation.goBack();
  };
  const action = (): ReactNode => {
    if (editing) return <ActionButton label={t("common.done")} onPress={() => setEditing(false)} />;
    if (status.phase === "pairing")
      return <ActionButton label={t("common.cancel")} weight="secondary" onPress={cancelPairing} />;
    return !isEngaged(status) && <ReconnectButton />;
  };

  return (
    <SubPage
      wide
      title={name ?? t("devices.unnamed")}
      status={<LinkChip />}
      tools={
        <>
          {hasTiles && (
            <RoundButton
              glyph="pencil"
              label={t("panel.editButtons")}
              inverted={editing}
              onPress={() => setEditing(!editing)}
            />
          )}
          <RoundButton
            glyph="cog"
            label={t("settings.title")}
            onPress={() => navigation.navigate("Settings")}
          />
        </>
      }
      above={<FaultStrip />}
      below={hasTiles && (editing ? <Footnote>{t("panel.editHint")}</Footnote> : <PanelFootnote />)}
      actions={action()}
      scroll={scroll}
    >
      {leftOut.length > 0 && <Callout {...leftOutMessage(t, leftOut)} />}
      {layout?.weigh && <WeightCard onPress={() => navigation.navigate("WeightDetail")} />}
      {hasTiles ? (
        <TileGrid
          buttons={buttons}
          layout={layout}
          editing={editing}
          scrollable={scrollable}
          coasting={coasting}
          onEdit={onEdit}
          onGrip={onGrip}
        />
      ) : (
        <PanelPlacard />
      )}
      <FaultDetails />
    </SubPage>
  );
}
