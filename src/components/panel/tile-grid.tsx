import { memo, type ReactNode, useDeferredValue, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useContentWidth } from "../../design-system/molecules/page";
import { useOverlays } from "../../design-system/overlay/overlays";
import { useFrame } from "../../design-system/theme/frame";
import { useLook } from "../../design-system/theme/theme";
import { SPACE } from "../../design-system/tokens/measures";
import type { PanelButton } from "../../domain/layout/resolve-panel";
import { useApp } from "../../hooks/app-context";
import { planGrid } from "./grid-plan";
import { Tile } from "./tile";
import type { TileSurroundings } from "./tile-behaviour";

/** About what the system's bars, the title and the weight card take. */
const HEIGHT_ABOVE_GRID = 250;

interface TileGridProps
  extends Pick<TileSurroundings, "editing" | "scrollable" | "onEdit" | "onGrip"> {
  buttons: readonly PanelButton[];
  columns: number;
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
  const surroundings = useMemo(
    () => ({ app, overlays, editing, scrollable, onEdit, onGrip, screenWidth, sliderWidth }),
    [app, overlays, editing, scrollable, onEdit, onGrip, screenWidth, sliderWidth],
  );

  // The tiles in view are drawn first; the rest follow without holding up a touch.
  const inView = plan.columns * Math.ceil(height / plan.shape.height);
  const count = Math.max(
    inView,
    useDeferredValue(buttons.length, Math.min(inView, buttons.length)),
  );

  return (
    <View style={styles.grid}>
      {buttons.slice(0, count).map((button) => (
        <Tile key={button.id} button={button} shape={plan.shape} surroundings={surroundings} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.gap },
});
