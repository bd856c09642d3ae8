import { createContext, memo, type ReactNode, use, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, View, type ViewProps } from "react-native";
import type { PanelButton } from "../../domain/layout/resolve-panel";
import { FULL_LEVEL } from "../../domain/protocol/channel";
import type { TileView } from "../../presentation/tile-view";
import type { TileShape } from "./grid-plan";
import type { TileBehaviour } from "./tile-behaviour";
import { TileFace } from "./tile-face";
import { useTileView } from "./use-tile-view";

/** Whether tiles look editable. What they do is decided at the touch, and does not wait for this. */
export const EditingLook = createContext(false);

const ACTIONS = {
  inert: ["activate"],
  toggle: ["activate", "editLook"],
  momentary: ["activate", "editLook"],
  dimmer: ["activate", "increment", "decrement", "editLook"],
} as const;

interface TileBodyProps {
  button: PanelButton;
  shape: TileShape;
  /** Absent while the tile is only a picture. */
  behaviour?: TileBehaviour;
}

function roleOf(kind: PanelButton["type"] | "inert", { level }: TileView): ViewProps {
  if (kind === "toggle") return { role: "switch", "aria-checked": level > 0 };
  if (kind !== "dimmer") return { role: "button" };
  // Not `role`: iOS makes a view adjustable only under this name.
  return {
    accessibilityRole: "adjustable",
    "aria-valuemin": 0,
    "aria-valuemax": FULL_LEVEL,
    "aria-valuenow": level,
  };
}

/** A tile's state, for the eye and for a screen reader. */
export const TileBody = memo(function TileBody({
  button,
  shape,
  behaviour,
}: TileBodyProps): ReactNode {
  const { t } = useTranslation();
  const view = useTileView(button);
  const editing = use(EditingLook);
  const kind = editing || button.review ? "inert" : button.type;

  const actions = useMemo(
    () => ACTIONS[kind].map((name) => ({ name, label: t(`panel.${name}`) })),
    [kind, t],
  );
  const onAction = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void => {
    if (actionName === "activate") behaviour?.activate();
    else if (actionName === "editLook") behaviour?.edit();
    else behaviour?.adjust(actionName === "increment" ? 1 : -1);
  };

  return (
    <View
      testID={`tile-${button.id}`}
      accessible
      tabIndex={0}
      aria-label={`${button.label}, ${view.words}`}
      aria-disabled={kind !== "inert" && view.condition === "offline"}
      aria-busy={view.condition === "pending"}
      {...roleOf(kind, view)}
      accessibilityHint={kind === "momentary" ? t("panel.hints.momentary") : undefined}
      accessibilityActions={actions}
      onAccessibilityAction={onAction}
      // Without this, VoiceOver's double tap arrives as an ordinary touch.
      onAccessibilityTap={behaviour?.activate}
    >
      <TileFace button={button} view={view} shape={shape} editing={editing} />
    </View>
  );
});
