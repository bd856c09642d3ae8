import { memo, type ReactNode, useDeferredValue, useLayoutEffect, useMemo, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import { useContentWidth } from "../../design-system/molecules/page";
import { useOverlays } from "../../design-system/overlay/overlays";
import { useTapShield } from "../../design-system/overlay/tap-shield";
import { useFrame } from "../../design-system/theme/frame";
import { useLook } from "../../design-system/theme/theme";
import { SPACE } from "../../design-system/tokens/measures";
import type { Layout } from "../../domain/layout/layout";
import type { PanelButton } from "../../domain/layout/resolve-panel";
import { useApp } from "../../hooks/app-context";
import { useIsConnected } from "../../hooks/selectors";
import { useFirstThenAll } from "../shared/use-first-then-all";
import { planGrid } from "./grid-plan";
import { Tile } from "./tile";
import { restMsFor, type TileSurroundings } from "./tile-behaviour";
import { EditingLook, TileBody } from "./tile-body";
import { TileRow } from "./tile-row";

/** About what the system's bars and the title take, without and with the weight card. */
const HEIGHT_ABOVE_GRID = { plain: 140, weighed: 250 } as const;

interface TileGridProps extends Pick<TileSurroundings, "onEdit" | "onGrip"> {
  buttons: readonly PanelButton[];
  layout: Pick<Layout, "columns" | "weigh">;
  editing: boolean;
  scrollable: boolean;
  coasting: boolean;
}

export const TileGrid = memo(function TileGrid({
  buttons,
  layout: { columns, weigh },
  editing,
  scrollable,
  coasting,
  onEdit,
  onGrip,
}: TileGridProps): ReactNode {
  const app = useApp();
  const overlays = useOverlays();
  const shield = useTapShield();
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
      shield,
      isEditing: () => editingNow.current,
      onEdit,
      onGrip,
      screenWidth,
      sliderWidth,
    }),
    [app, overlays, shield, onEdit, onGrip, screenWidth, sliderWidth],
  );

  const plan = useMemo(
    () =>
      planGrid({
        width,
        height: height - HEIGHT_ABOVE_GRID[weigh ? "weighed" : "plain"] * textScale,
        columns,
        textScale,
        labels: buttons.map(({ label }) => label),
      }),
    [width, height, columns, weigh, textScale, buttons],
  );
  const shown = useFirstThenAll(buttons, plan.columns * Math.ceil(height / plan.shape.height));

  // At launch the link is not up yet, so the first frame need not wait for the gestures.
  const pastFirstFrame = useDeferredValue(true, false);
  const touchable = useIsConnected() || pastFirstFrame;

  const tile = (button: PanelButton): ReactNode =>
    touchable ? (
      <Tile
        key={button.id}
        button={button}
        shape={plan.shape}
        restMs={restMsFor(button, scrollable)}
        surroundings={surroundings}
      />
    ) : (
      <TileBody key={button.id} button={button} shape={plan.shape} />
    );
  const rowStarts = [...shown.keys()].filter((index) => index % plan.columns === 0);

  return (
    <EditingLook value={useDeferredValue(editing)}>
      <View
        testID="grid"
        collapsable={false}
        style={{ gap: SPACE.gap, pointerEvents: coasting ? "none" : "auto" }}
      >
        {rowStarts.map((start) => (
          <TileRow key={start} height={plan.shape.height}>
            {shown.slice(start, start + plan.columns).map(tile)}
          </TileRow>
        ))}
      </View>
    </EditingLook>
  );
});
