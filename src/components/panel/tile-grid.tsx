import { memo, type ReactNode, useDeferredValue, useLayoutEffect, useMemo, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useContentWidth } from "../../design-system/molecules/page";
import { useOverlays } from "../../design-system/overlay/overlays";
import { useFrame } from "../../design-system/theme/frame";
import { useLook } from "../../design-system/theme/theme";
import { SPACE } from "../../design-system/tokens/measures";
import type { PanelButton } from "../../domain/layout/resolve-panel";
import { useApp } from "../../hooks/app-context";
import { useFirstThenAll } from "../shared/use-first-then-all";
import { planGrid } from "./grid-plan";
import { Tile } from "./tile";
import { restMsFor, type TileSurroundings } from "./tile-behaviour";
import { EditingLook } from "./tile-body";

/** About what the system's bars, the title and the weight card take. */
const HEIGHT_ABOVE_GRID = 250;

interface TileGridProps extends Pick<TileSurroundings, "onEdit" | "onGrip"> {
  buttons: readonly PanelButton[];
  columns: number;
  editing: boolean;
  scrollable: boolean;
}

export const TileGrid = memo(function TileGrid({
  buttons,
  columns,
  editing,
  scrollable,
  onEdit,
  onGrip,
}: TileGridProps): ReactNode {
  const app = useApp();
  const overlays = useOverlays();
  const { textScale } = useLook();
  const { height } = useFrame();
  const width = useContentWidth(true);
  const sliderWidth = useContentWidth();
  // A touch's position is given in the window, not in the frame.
  const screenWidth = useWindowDimensions().width;

  const editingNow = useRef(editing);
  useLayoutEffect(() => {
    editingNow.current = editing;
  });
  const surroundings = useMemo(
    () => ({
      app,
      overlays,
      isEditing: () => editingNow.current,
      onEdit,
      onGrip,
      screenWidth,
      sliderWidth,
    }),
    [app, overlays, onEdit, onGrip, screenWidth, sliderWidth],
  );

  const plan = useMemo(
    () =>
      planGrid({
        width,
        height: height - HEIGHT_ABOVE_GRID * textScale,
        columns,
        textScale,
        labels: buttons.map(({ label }) => label),
      }),
    [width, height, columns, textScale, buttons],
  );
  const shown = useFirstThenAll(buttons, plan.columns * Math.ceil(height / plan.shape.height));

  return (
    <EditingLook value={useDeferredValue(editing)}>
      <View style={styles.grid}>
        {shown.map((button) => (
          <Tile
            key={button.id}
            button={button}
            shape={plan.shape}
            restMs={restMsFor(button, scrollable)}
            surroundings={surroundings}
          />
        ))}
      </View>
    </EditingLook>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.gap },
});
