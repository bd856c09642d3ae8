import { memo, type ReactNode, useEffect, useMemo } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import type { PanelButton } from "../../domain/layout/resolve-panel";
import type { TileShape } from "./grid-plan";
import { type TileSurroundings, tileBehaviour } from "./tile-behaviour";
import { TileBody } from "./tile-body";
import { tileGesture } from "./tile-gesture";

interface TileProps {
  button: PanelButton;
  shape: TileShape;
  restMs: number;
  surroundings: TileSurroundings;
}

/** A tile's touch handling. Its state lives in the body, so a change of state rebuilds no gesture. */
export const Tile = memo(function Tile({
  button,
  shape,
  restMs,
  surroundings,
}: TileProps): ReactNode {
  const { app, onGrip } = surroundings;
  const resting = useSharedValue(false);
  const behaviour = useMemo(
    () => tileBehaviour(button, surroundings, () => resting.get()),
    [button, surroundings, resting],
  );
  const endsOutside = button.type === "momentary";
  const gesture = useMemo(
    () => tileGesture({ restMs, endsOutside, resting }, behaviour),
    [restMs, endsOutside, resting, behaviour],
  );

  useEffect(
    () => () => {
      app.controls.release(button.id);
      onGrip(button.id, false);
    },
    [app, button.id, onGrip],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View>
        <TileBody button={button} shape={shape} behaviour={behaviour} />
      </View>
    </GestureDetector>
  );
});
