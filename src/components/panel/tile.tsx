import { memo, type ReactNode, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, View, type ViewProps } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import type { PanelButton } from "../../domain/layout/resolve-panel";
import { FULL_LEVEL } from "../../domain/protocol/channel";
import type { TileView } from "../../presentation/tile-view";
import { steppedLevel } from "./dimming";
import type { TileShape } from "./grid-plan";
import { type TileSurroundings, tileBehaviour } from "./tile-behaviour";
import { TileFace } from "./tile-face";
import { tileGesture } from "./tile-gesture";
import { useTileView } from "./use-tile-view";

interface TileProps {
  button: PanelButton;
  shape: TileShape;
  surroundings: TileSurroundings;
}

function roleOf(kind: PanelButton["type"] | "inert", { level }: TileView): ViewProps {
  if (kind === "toggle") return { role: "switch", "aria-checked": level > 0 };
  if (kind !== "dimmer") return { role: "button" };
  return {
    role: "slider",
    "aria-valuemin": 0,
    "aria-valuemax": FULL_LEVEL,
    "aria-valuenow": level,
  };
}

export const Tile = memo(function Tile({ button, shape, surroundings }: TileProps): ReactNode {
  const { t } = useTranslation();
  const { app, editing, onEdit, onGrip } = surroundings;
  const view = useTileView(button);
  const resting = useSharedValue(false);
  const behaviour = useMemo(
    () => tileBehaviour(button, surroundings, () => resting.get()),
    [button, surroundings, resting],
  );
  const gesture = useMemo(
    () => tileGesture({ ...behaviour, resting }, behaviour),
    [behaviour, resting],
  );
  const kind = editing || button.review ? "inert" : button.type;

  useEffect(
    () => () => {
      app.controls.release(button.id);
      onGrip(button.id, false);
    },
    [app, button.id, onGrip],
  );

  const onAction = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void => {
    if (actionName === "activate") behaviour.activate();
    else if (actionName === "editLook") onEdit(button.id);
    else
      app.controls.setLevel(
        button.id,
        steppedLevel(view.level, actionName === "increment" ? 1 : -1),
      );
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID={`tile-${button.id}`}
        accessible
        tabIndex={0}
        aria-label={`${button.label}, ${view.words}`}
        aria-disabled={kind !== "inert" && view.condition === "offline"}
        aria-busy={view.condition === "pending"}
        {...roleOf(kind, view)}
        accessibilityHint={kind === "momentary" ? t("panel.hints.momentary") : undefined}
        accessibilityActions={[
          { name: "activate" },
          ...(kind === "dimmer" ? [{ name: "increment" }, { name: "decrement" }] : []),
          ...(kind === "inert" ? [] : [{ name: "editLook", label: t("panel.editLook") }]),
        ]}
        onAccessibilityAction={onAction}
        // Without this, VoiceOver's double tap arrives as an ordinary touch.
        onAccessibilityTap={behaviour.activate}
      >
        <TileFace button={button} view={view} shape={shape} editing={editing} />
      </View>
    </GestureDetector>
  );
});
