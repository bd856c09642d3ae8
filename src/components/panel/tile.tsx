import { memo, type ReactNode, useEffect, useMemo } from "react";

import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { ALPHA } from "../../design-system/tokens/measures";
import type { PanelButton } from "../../domain/layout/resolve-panel";
import type { TileShape } from "./grid-plan";
import { type TileSurroundings, tileBehaviour } from "./tile-behaviour";
import { TileBody } from "./tile-body";
import { type FingerState, tileGesture } from "./tile-gesture";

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
  const finger = useSharedValue<FingerState>("up");
  const pressed = useAnimatedStyle(() => ({
    opacity: finger.get() === "down" ? ALPHA.pressed : 1,
  }));
  const behaviour = useMemo(
    () => tileBehaviour(button, surroundings, () => finger.get() === "resting"),
    [button, surroundings, finger],
  );
  const endsOutside = button.type === "momentary";
  const gesture = useMemo(
    () => tileGesture({ restMs, endsOutside, finger }, behaviour),
    [restMs, endsOutside, finger, behaviour],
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
      <Animated.View style={pressed}>
        <TileBody button={button} shape={shape} behaviour={behaviour} />
      </Animated.View>
    </GestureDetector>
  );
});
